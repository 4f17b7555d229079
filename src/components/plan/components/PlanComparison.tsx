import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { sizes, spacing } from '../../../theme';
import { AppText, Icon, Panel } from '../../common';

interface PlanComparisonProps {
  overview: Schema<'PlanOverview'>;
}

/** A cell without text shows a check mark. */
interface ComparisonRow {
  feature: string;
  free?: string;
  premium?: string;
}

export function PlanComparison({ overview }: PlanComparisonProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { freeAllowance, premiumAllowance } = overview;
  const cardFee = format.money(
    overview.physicalCardFeeMinor,
    overview.currency,
    { trimZeroFraction: true }
  );
  const rows: ComparisonRow[] = [
    {
      feature: t('plan.comparison.transfers'),
      free: String(freeAllowance.freeTransfers),
      premium: String(premiumAllowance.freeTransfers),
    },
    {
      feature: t('plan.comparison.atm'),
      free: String(freeAllowance.freeAtmWithdrawals),
      premium: String(premiumAllowance.freeAtmWithdrawals),
    },
    { feature: t('plan.comparison.account') },
    {
      feature: t('plan.comparison.physicalCard'),
      free: cardFee,
      premium: cardFee,
    },
  ];
  const included = t('plan.comparison.included');

  return (
    <Panel style={styles.panel}>
      <View style={styles.header} aria-hidden>
        <AppText
          variant="secondary"
          color="textMuted"
          align="center"
          style={styles.freeCell}
        >
          {t('plan.names.free')}
        </AppText>
        <AppText
          variant="secondaryStrong"
          color="premium"
          align="center"
          style={styles.premiumCell}
        >
          {t('plan.names.premium')}
        </AppText>
      </View>
      <View role="list">
        {rows.map(({ feature, free, premium }) => (
          <View
            key={feature}
            accessible
            role="listitem"
            aria-label={t('plan.comparison.rowLabel', {
              feature,
              free: free ?? included,
              premium: premium ?? included,
            })}
            style={styles.row}
          >
            <AppText variant="secondary" style={styles.feature}>
              {feature}
            </AppText>
            <View style={styles.freeCell}>
              {free ? (
                <AppText color="textMuted">{free}</AppText>
              ) : (
                <Icon icon={Check} color="textMuted" />
              )}
            </View>
            <View style={styles.premiumCell}>
              {premium ? (
                <AppText variant="bodyStrong">{premium}</AppText>
              ) : (
                <Icon icon={Check} />
              )}
            </View>
          </View>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  header: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    paddingVertical: spacing.sm,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
  },
  feature: { flex: 1, paddingVertical: spacing.xs },
  freeCell: { minWidth: 60, alignItems: 'center' },
  premiumCell: { minWidth: 68, alignItems: 'center' },
});
