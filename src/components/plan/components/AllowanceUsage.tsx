import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../../api/types';
import { spacing } from '../../../theme';
import { AppText, Panel, ProgressBar } from '../../common';

interface AllowanceUsageProps {
  usage: Schema<'Usage'>;
}

export function AllowanceUsage({ usage }: AllowanceUsageProps) {
  const { t } = useTranslation();
  const meters = [
    {
      label: t('plan.usage.transfers'),
      usedCount: usage.freeTransfersUsed,
      limit: usage.freeTransfersLimit,
    },
    {
      label: t('plan.usage.atm'),
      usedCount: usage.freeAtmWithdrawalsUsed,
      limit: usage.freeAtmWithdrawalsLimit,
    },
  ];

  return (
    <Panel padded style={styles.panel}>
      <AppText variant="secondary" color="textMuted">
        {t('plan.usage.title')}
      </AppText>
      {meters.map(({ label, usedCount, limit }) => (
        <View key={label} style={styles.meter}>
          <View style={styles.caption}>
            <AppText style={styles.label}>{label}</AppText>
            <AppText
              variant="bodyStrong"
              tabular
            >{`${usedCount}/${limit}`}</AppText>
          </View>
          <ProgressBar
            progress={usedCount / limit}
            color="premium"
            label={label}
          />
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  meter: { gap: spacing.sm },
  caption: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
});
