import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../api/types';
import { useFormat } from '../../hooks/useFormat';
import type { ScreenProps } from '../../navigation/types';
import { OfflineBanner, Screen } from '../common';
import { BankAccountPicker } from '../transfers';
import { ClosureLoader } from './components/ClosureLoader';
import { FinalConfirmationSheet } from './components/FinalConfirmationSheet';

export function ClosingPayoutScreen({
  navigation,
}: ScreenProps<'ClosingPayout'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const [beneficiary, setBeneficiary] = useState<Schema<'Beneficiary'>>();

  return (
    <ClosureLoader title={t('accountClosure.close.title')}>
      {({ balanceMinor, currency }) => {
        const amount = format.money(balanceMinor, currency);
        return (
          <Screen
            heading={t('accountClosure.payout.heading', { amount })}
            description={t('accountClosure.payout.description')}
          >
            <OfflineBanner />
            <BankAccountPicker currency={currency} onSelect={setBeneficiary} />
            {beneficiary && (
              <FinalConfirmationSheet
                visible
                title={t('accountClosure.payout.confirmTitle')}
                message={t('accountClosure.payout.confirmMessage', {
                  amount,
                  name: beneficiary.name,
                  account: beneficiary.formattedAccount,
                })}
                confirmLabel={t('accountClosure.payout.confirm')}
                request={{
                  method: 'POST',
                  path: '/closure',
                  body: { beneficiaryId: beneficiary.id },
                }}
                onClose={() => setBeneficiary(undefined)}
                onSuccess={() => navigation.goBack()}
              />
            )}
          </Screen>
        );
      }}
    </ClosureLoader>
  );
}
