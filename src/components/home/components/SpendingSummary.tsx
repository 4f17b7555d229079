import { useNavigation } from '@react-navigation/native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { type ColorName, colors, radii, spacing } from '../../../theme';
import {
  AppText,
  CATEGORY_STYLES,
  ListRow,
  Panel,
  SectionHeader,
  Touchable,
} from '../../common';
import { buildSegments } from '../spendingSegments';
import { SpendingRing } from './SpendingRing';

const MINOR_UNITS_PER_UNIT = 100;

interface SpendingSummaryProps {
  spending: Schema<'Spending'>;
  currency: Schema<'Currency'>;
}

interface LegendEntry {
  label: string;
  amount: string;
  color: ColorName;
}

function Legend({ entries }: { entries: LegendEntry[] }) {
  return (
    <View style={styles.legend}>
      {entries.map(({ label, amount, color }) => (
        <View key={label} style={styles.entry}>
          <View style={[styles.dot, { backgroundColor: colors[color] }]} />
          <AppText variant="secondary" numberOfLines={1} style={styles.label}>
            {label}
          </AppText>
          <AppText variant="secondary" color="textMuted" tabular>
            {amount}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function SpendingSummary({ spending, currency }: SpendingSummaryProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const openBudget = () => navigation.navigate('Budget');
  const month = format.month(spending.month);
  const roundedTotalMinor =
    Math.round(spending.totalMinor / MINOR_UNITS_PER_UNIT) *
    MINOR_UNITS_PER_UNIT;

  const entries = buildSegments(spending.categories).map(
    ({ category, amountMinor }) => ({
      amountMinor,
      amount: format.money(amountMinor, currency),
      label:
        category === 'remainder'
          ? t('home.spending.remainder')
          : t(`common.categories.${category}`),
      color:
        category === 'remainder'
          ? ('textDisabled' as const)
          : CATEGORY_STYLES[category].color,
    })
  );
  const textEquivalent = t('home.spending.summary', {
    month,
    total: format.money(spending.totalMinor, currency),
    categories: entries
      .map(({ label, amount }) => `${label} ${amount}`)
      .join(', '),
  });

  return (
    <>
      <SectionHeader
        title={t('home.spending.title', { month })}
        action={{ label: t('home.spending.budget'), onPress: openBudget }}
      />
      {entries.length === 0 ? (
        <Panel>
          <ListRow
            icon={ChartPie}
            title={t('home.spending.empty')}
            subtitle={t('home.spending.emptyDetail')}
            onPress={openBudget}
          />
        </Panel>
      ) : (
        <Touchable aria-label={textEquivalent} onPress={openBudget}>
          <Panel padded style={[styles.chart, isNarrow && styles.stackedChart]}>
            <SpendingRing
              segments={entries}
              label={format.money(roundedTotalMinor, currency, {
                trimZeroFraction: true,
              })}
            />
            <Legend entries={entries} />
          </Panel>
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  stackedChart: { flexDirection: 'column', gap: spacing.lg },
  legend: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radii.round },
  label: { flex: 1 },
});
