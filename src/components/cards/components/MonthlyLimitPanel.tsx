import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme';
import { AppText, Panel, ProgressBar } from '../../common';

const WARNING_PROGRESS = 0.8;

interface MonthlyLimitPanelProps {
  card: Schema<'Card'>;
  cardList: Schema<'CardList'>;
}

export function MonthlyLimitPanel({ card, cardList }: MonthlyLimitPanelProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency, limitResetsAt } = cardList;
  const progress = card.spentThisMonthMinor / card.limitMonthlyMinor;

  return (
    <Panel padded style={styles.panel}>
      <View style={styles.header}>
        <AppText variant="bodyStrong">{t('cards.limit.title')}</AppText>
        <AppText variant="secondary" color="textMuted" tabular>
          {t('cards.limit.usage', {
            spent: format.money(card.spentThisMonthMinor, currency),
            limit: format.money(card.limitMonthlyMinor, currency, {
              trimZeroFraction: true,
            }),
          })}
        </AppText>
      </View>
      <ProgressBar
        progress={Math.min(progress, 1)}
        color={progress >= WARNING_PROGRESS ? 'warning' : 'accent'}
        label={t('cards.limit.title')}
      />
      {progress >= 1 && (
        <AppText variant="secondary" color="warning">
          {t('cards.limit.reached', { date: format.shortDate(limitResetsAt) })}
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
