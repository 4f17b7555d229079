import { useNavigation } from '@react-navigation/native';
import Zap from 'lucide-react-native/icons/zap';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetLimitsQuery } from '../../../api/endpoints/settings';
import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { AmountEntry, Button, Pill, Screen } from '../../common';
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
  const [amountMinor, setAmountMinor] = useState(0);
  // Each press of a preset restarts the entry from its amount.
  const [preset, setPreset] = useState({ text: '', pressCount: 0 });
  // Without the limits the user can still continue, because the server enforces them.
  const { data: limits } = useGetLimitsQuery();

  const bound = limits && findExceededBound(amountMinor, limits.topUps);
  const boundError =
    bound &&
    t(`topUp.amount.${bound.name}`, {
      amount: format.money(bound.boundMinor, currency, {
        trimZeroFraction: true,
      }),
    });
  const error = isOffline ? t('common.offline') : boundError;

  return (
    <Screen
      title={t('topUp.title')}
      leading="close"
      footer={
        <Button
          label={t('common.continue')}
          disabled={amountMinor === 0 || error !== undefined}
          onPress={() =>
            navigation.navigate('DebitCard', { amountMinor, currency })
          }
        />
      }
    >
      {methodControl}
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
        error={error}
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
