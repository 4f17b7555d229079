import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme';
import {
  AppText,
  CATEGORY_STYLES,
  IconBadge,
  ProgressBar,
  Row,
} from '../../common';
import { useProgressText } from '../hooks/useProgressText';
import { STATUS_COLORS } from '../scopes';

interface CategoryRowProps {
  totals: Schema<'BudgetCategory'>;
  currency: Schema<'Currency'>;
  /** The sum of the month's positive category totals. */
  grossSpentMinor: number;
  onPress: () => void;
}

export function CategoryRow({
  totals: { category, spentMinor, progress },
  currency,
  grossSpentMinor,
  onPress,
}: CategoryRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { describeRemaining, describeLimit } = useProgressText(currency);
  const name = t(`common.categories.${category}`);
  const amount = format.money(spentMinor, currency);

  function describeShare() {
    if (spentMinor < 0) {
      return t('budget.netRefund');
    }
    const percent = Math.round((100 * spentMinor) / grossSpentMinor);
    return t('budget.share', { percent: percent || '<1' });
  }

  const detail = progress ? describeRemaining(progress) : describeShare();
  const limit = progress && describeLimit(progress);
  return (
    <Row
      aria-label={[name, amount, limit, detail].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <IconBadge {...CATEGORY_STYLES[category]} />
      <View style={styles.fill}>
        <View style={styles.line}>
          <AppText variant="bodyStrong" style={styles.fill}>
            {name}
          </AppText>
          <AppText variant="bodyStrong" tabular>
            {amount}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText
            variant="secondary"
            color={
              progress?.status === 'limit_reached' ? 'danger' : 'textMuted'
            }
            style={styles.fill}
          >
            {detail}
          </AppText>
          {limit && (
            <AppText variant="secondary" color="textMuted" tabular>
              {limit}
            </AppText>
          )}
        </View>
        {progress && (
          <View aria-hidden style={styles.progress}>
            <ProgressBar
              progress={spentMinor / progress.limitMinor}
              color={STATUS_COLORS[progress.status]}
              label={name}
            />
          </View>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  line: { flexDirection: 'row', gap: spacing.sm },
  progress: { marginTop: 6, marginBottom: spacing.xs },
});
