import { useNavigation } from '@react-navigation/native';
import Zap from 'lucide-react-native/icons/zap';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetLimitsQuery } from '../../../api/endpoints/settings';
import type { Schema } from '../../../api/types';
import { useEnteredAmount } from '../../../hooks/useEnteredAmount';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useStoredValue } from '../../../hooks/useStoredValue';
import { AmountEntry, Banner, Button, Pill, Screen } from '../../common';
import { useSavedAttempt } from '../hooks/useSavedAttempt';
import { PresetAmounts } from './PresetAmounts';

interface CardAmountPageProps {
  account: Schema<'Account'>;
  methodControl: ReactNode;
}

function findExceededBound(
  amountMinor: number,
  { minimumMinor, maximumMinor, remainingMinor }: Schema<'AmountLimit'>
) {
  if (amountMinor > 0 && amountMinor < minimumMinor) {
    return { name: 'belowMinimum', boundMinor: minimumMinor } as const;
  }
  if (amountMinor > remainingMinor && remainingMinor < maximumMinor) {
    return { name: 'aboveRemaining', boundMinor: remainingMinor } as const;
  }
  if (amountMinor > maximumMinor) {
    return { name: 'aboveMaximum', boundMinor: maximumMinor } as const;
  }
  return undefined;
}

export function CardAmountPage({
  account: { balanceMinor, currency },
  methodControl,
}: CardAmountPageProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { hasAmount, getAmountMinor, setAmountMinor } = useEnteredAmount();
  const unresolvedAttempt = useStoredValue(useSavedAttempt());
  // Each press of a preset restarts the entry from its amount.
  const [preset, setPreset] = useState({ text: '', pressCount: 0 });
  // Without the limits the user can still continue, because the server enforces them.
  const { data: limits } = useGetLimitsQuery();

  function validateAmount(amountMinor: number) {
    const bound = limits && findExceededBound(amountMinor, limits.topUps);
    return (
      bound &&
      t(`topUp.amount.${bound.name}`, {
        amount: format.money(bound.boundMinor, currency, {
          trimZeroFraction: true,
        }),
      })
    );
  }

  // Another top-up waits until the unresolved one has a result, so that no card is charged twice.
  const isBlocked = isOffline || unresolvedAttempt !== undefined;

  return (
    <Screen
      title={t('topUp.title')}
      leading="close"
      footer={
        <Button
          label={t('common.continue')}
          disabled={!hasAmount || isBlocked}
          onPress={() =>
            navigation.navigate('DebitCard', {
              amountMinor: getAmountMinor(),
              currency,
            })
          }
        />
      }
    >
      {methodControl}
      {unresolvedAttempt && (
        <Banner
          tone="warning"
          message={t('topUp.unresolved.message', {
            amount: format.money(unresolvedAttempt.amountMinor, currency),
          })}
          action={{
            label: t('topUp.unresolved.action'),
            onPress: () =>
              navigation.navigate('TopUpResult', unresolvedAttempt),
          }}
        />
      )}
      <AmountEntry
        key={preset.pressCount}
        initialText={preset.text}
        accessory={
          <PresetAmounts
            currency={currency}
            onSelect={(text) =>
              setPreset({ text, pressCount: preset.pressCount + 1 })
            }
          />
        }
        currency={currency}
        onChange={setAmountMinor}
        validate={validateAmount}
        error={isOffline ? t('common.offline') : undefined}
        caption={t('topUp.amount.balance', {
          amount: format.money(balanceMinor, currency),
        })}
        badge={
          <Pill icon={Zap} color="positive" label={t('topUp.amount.free')} />
        }
      />
    </Screen>
  );
}
