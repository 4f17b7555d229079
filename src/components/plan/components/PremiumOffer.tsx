import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import type { BillingPeriod } from '../../../services/billing';
import { spacing } from '../../../theme';
import { AppText, Glow, Panel, SegmentedControl } from '../../common';
import { PremiumLabel } from './PremiumLabel';

interface PremiumOfferProps {
  overview: Schema<'PlanOverview'>;
  period: BillingPeriod;
  onPeriodChange: (period: BillingPeriod) => void;
}

const PERIODS: BillingPeriod[] = ['year', 'month'];

export function PremiumOffer({
  overview,
  period,
  onPeriodChange,
}: PremiumOfferProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { prices, currency, subscription } = overview;
  const formatPrice = (amountMinor: number) =>
    format.money(amountMinor, currency, { trimZeroFraction: true });
  const priceByPeriod = {
    year: formatPrice(prices.yearlyMinor),
    month: formatPrice(prices.monthlyMinor),
  };
  const options = PERIODS.map((value) => {
    const name = t(`plan.offer.periods.${value}`);
    const label =
      value === period
        ? name
        : t('plan.offer.periodWithPrice', {
            period: name,
            price: priceByPeriod[value],
          });
    return { value, label };
  });

  return (
    <Panel padded style={styles.panel}>
      {subscription.plan === 'free' && (
        <>
          <Glow color="premium" origin="topRight" />
          <PremiumLabel />
        </>
      )}
      <View style={styles.price}>
        <AppText variant="display">{priceByPeriod[period]}</AppText>
        <AppText color="textMuted">
          {t(`plan.offer.perPeriod.${period}`)}
        </AppText>
      </View>
      <AppText variant="secondary" color="textMuted" style={styles.hint}>
        {period === 'year'
          ? t('plan.offer.yearlySaving', {
              amount: formatPrice(prices.yearlySavingMinor),
            })
          : t('plan.offer.monthlyHint')}
      </AppText>
      <SegmentedControl
        inset
        options={options}
        value={period}
        onChange={onPeriodChange}
      />
      {subscription.period === 'referral' && (
        <AppText variant="secondary" color="textMuted" style={styles.note}>
          {t('plan.offer.keepsReferralTime')}
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs },
  price: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  hint: { marginBottom: spacing.sm },
  note: { marginTop: spacing.sm },
});
