import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEnteredAmount } from '../../hooks/useEnteredAmount';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormat } from '../../hooks/useFormat';
import { useHome } from '../../hooks/useHome';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useLanguage } from '../../hooks/useLanguage';
import type { ScreenProps } from '../../navigation/types';
import { formatAmountInput } from '../../utils/amountInput';
import { AmountEntry, Button, OfflineBanner, Screen } from '../common';
import { FeePill } from './components/FeePill';
import { NameCheckSheet } from './components/NameCheckSheet';
import { isNoteTooLong, NoteField } from './components/NoteField';
import { useDraftCreation } from './hooks/useDraftCreation';
import { useNameCheck } from './hooks/useNameCheck';

/** The amount step of a Member or Bank transfer. */
export function TransferAmountScreen({ route }: ScreenProps<'TransferAmount'>) {
  const { payee, prefill } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const describeError = useErrorMessage();
  const isOffline = useIsOffline();
  const { home } = useHome();
  const { hasAmount, getAmountMinor, setAmountMinor } = useEnteredAmount();
  const [note, setNote] = useState(prefill?.note ?? '');
  const { openReview, isCreating, error, clearError } = useDraftCreation();
  const nameCheck = useNameCheck((beneficiary, outcome) =>
    openReview(
      {
        type: 'bank',
        beneficiaryId: beneficiary.id,
        amountMinor: getAmountMinor(),
        note,
      },
      outcome
    )
  );

  const continueToReview = () => {
    if (payee.beneficiary) {
      nameCheck.checkName(payee.beneficiary);
    } else {
      const { recipientUserId } = payee;
      openReview({
        type: 'member',
        recipientUserId,
        amountMinor: getAmountMinor(),
        note,
      });
    }
  };

  return (
    <Screen
      title={t('transfers.amount.title', { name: payee.name })}
      footer={
        <Button
          label={t('common.continue')}
          disabled={
            !hasAmount || isNoteTooLong(note, payee.beneficiary) || isOffline
          }
          busy={isCreating || nameCheck.isChecking}
          onPress={continueToReview}
        />
      }
    >
      <OfflineBanner />
      <AmountEntry
        currency={home?.account.currency ?? payee.receiveCurrency}
        initialText={
          prefill?.amountMinor
            ? formatAmountInput(prefill.amountMinor, language)
            : undefined
        }
        onChange={(enteredMinor) => {
          setAmountMinor(enteredMinor);
          clearError();
        }}
        error={
          error && error.field !== 'note' ? describeError(error) : undefined
        }
        caption={
          home &&
          t('transfers.amount.balance', {
            balance: format.money(
              home.account.balanceMinor,
              home.account.currency
            ),
          })
        }
        badge={<FeePill payee={payee} />}
        accessory={
          <NoteField
            beneficiary={payee.beneficiary}
            value={note}
            onChangeText={(text) => {
              setNote(text);
              clearError();
            }}
            draftError={error}
          />
        }
      />
      {nameCheck.sheetProps && <NameCheckSheet {...nameCheck.sheetProps} />}
    </Screen>
  );
}
