import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { type ColorName, spacing } from '../../../theme';
import { AppText, Panel, ProgressBar, SectionHeader } from '../../common';

interface MeterProps {
  label: string;
  remaining: number;
  total: number;
  color: ColorName;
  formatValue?: (value: number) => string;
  detail?: string;
}

function Meter({
  label,
  remaining,
  total,
  color,
  formatValue = String,
  detail,
}: MeterProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.meter}>
      <View accessible style={styles.heading}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="secondary" color="textMuted" tabular>
          <AppText variant="bodyStrong">{formatValue(remaining)}</AppText>
          {` ${t('settings.limits.ofTotal', { total: formatValue(total) })}`}
        </AppText>
      </View>
      <ProgressBar progress={remaining / total} label={label} color={color} />
      {detail ? (
        <AppText variant="secondary" color="textMuted">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

export function RemainingLimits({
  limits: { currency, transfers, topUps, usage, resetsAt },
}: {
  limits: Schema<'Limits'>;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const formatAmount = (amountMinor: number) =>
    format.money(amountMinor, currency, { trimZeroFraction: true });
  const describeLimit = ({
    remainingMinor,
    monthlyMinor,
    minimumMinor,
    maximumMinor,
  }: Schema<'AmountLimit'>) => ({
    remaining: remainingMinor,
    total: monthlyMinor,
    formatValue: formatAmount,
    detail: t('settings.limits.perPayment', {
      minimum: formatAmount(minimumMinor),
      maximum: formatAmount(maximumMinor),
    }),
  });

  return (
    <>
      <SectionHeader title={t('settings.limits.thisMonth')} />
      <Panel padded style={styles.meters}>
        <Meter
          label={t('settings.limits.sending')}
          color="outgoing"
          {...describeLimit(transfers)}
        />
        <Meter
          label={t('settings.limits.topUps')}
          color="positive"
          {...describeLimit(topUps)}
        />
        <Meter
          label={t('settings.limits.freeTransfers')}
          color="accent"
          remaining={usage.freeTransfersLimit - usage.freeTransfersUsed}
          total={usage.freeTransfersLimit}
        />
        {usage.freeAtmWithdrawalsLimit > 0 && (
          <Meter
            label={t('settings.limits.freeWithdrawals')}
            color="accent"
            remaining={
              usage.freeAtmWithdrawalsLimit - usage.freeAtmWithdrawalsUsed
            }
            total={usage.freeAtmWithdrawalsLimit}
          />
        )}
      </Panel>
      <AppText variant="secondary" color="textMuted" align="center">
        {t('settings.limits.resets', { date: format.date(resetsAt) })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  meters: { gap: spacing.gutter },
  meter: { gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
