import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { type ColorName, colors, radii, spacing } from '../../../theme';
import { AppText, Panel } from '../../common';
import { getPreviousTotalMinor } from '../chartGeometry';
import { isCurrentMonth } from '../scopes';
import { CumulativeChart } from './CumulativeChart';

function LegendItem({ label, color }: { label: string; color: ColorName }) {
  return (
    <View style={styles.legendItem}>
      <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}

/** The month's total and its chart. A finger on the chart shows the total by that day. */
export function SpendingPanel({ budget }: { budget: Schema<'Budget'> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [touchedDay, setTouchedDay] = useState<number>();
  const { month, previousMonth, currency, cumulativeMinor } = budget;
  const day = touchedDay ?? cumulativeMinor.length;
  const spentMinor = cumulativeMinor[day - 1] ?? 0;
  const amount = format.money(spentMinor, currency);

  function getHeading() {
    if (touchedDay) {
      const date = `${month}-${String(touchedDay).padStart(2, '0')}`;
      return t('budget.spentBy', { date: format.shortDate(date) });
    }
    return isCurrentMonth(budget)
      ? t('budget.spentSoFar')
      : t('budget.spentIn', { month: format.month(month) });
  }

  function getComparison() {
    const previousMinor = getPreviousTotalMinor(budget, day);
    if (!previousMonth || previousMinor === undefined) {
      return t('budget.firstMonth');
    }
    const differenceMinor = spentMinor - previousMinor;
    const period = day === budget.dayCount ? 'wholeMonth' : 'sameDay';
    const trend = differenceMinor > 0 ? 'more' : 'less';
    return t(`budget.${period}.${differenceMinor === 0 ? 'same' : trend}`, {
      amount: format.money(Math.abs(differenceMinor), currency),
      month: format.month(previousMonth),
    });
  }

  const heading = getHeading();
  const comparison = getComparison();
  return (
    <Panel padded style={styles.panel}>
      <View accessible>
        <AppText variant="secondary" color="textMuted">
          {heading}
        </AppText>
        <AppText variant="display" tabular>
          {amount}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {comparison}
        </AppText>
      </View>
      <CumulativeChart
        budget={budget}
        label={t('budget.chartLabel', { amount, comparison })}
        markedDay={day}
        onTouchDay={setTouchedDay}
      />
      <View aria-hidden style={styles.legend}>
        <LegendItem label={format.month(month)} color="accent" />
        {previousMonth && (
          <LegendItem
            label={format.month(previousMonth)}
            color="textDisabled"
          />
        )}
        {budget.progress && (
          <LegendItem label={t('budget.title')} color="warning" />
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 14, height: 3, borderRadius: radii.round },
});
