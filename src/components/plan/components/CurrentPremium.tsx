import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme';
import { AppText, Glow, ListRow, Panel, Pill } from '../../common';
import { PremiumLabel } from './PremiumLabel';

interface CurrentPremiumProps {
  subscription: Schema<'Subscription'>;
}

export function CurrentPremium({ subscription }: CurrentPremiumProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const {
    period,
    currentPeriodEnd,
    willRenew,
    referralMonthsBanked,
    referralDaysBanked,
  } = subscription;
  if (!period || !currentPeriodEnd) {
    return null;
  }
  const isCancelled = period !== 'referral' && !willRenew;
  const bonusDuration = [
    referralMonthsBanked > 0 &&
      t('plan.current.months', { count: referralMonthsBanked }),
    referralDaysBanked > 0 &&
      t('plan.current.days', { count: referralDaysBanked }),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <>
      <Panel padded style={styles.panel}>
        <Glow color="premium" origin="topRight" />
        <View style={styles.header}>
          <PremiumLabel />
          <Pill
            label={t(
              isCancelled ? 'plan.current.cancelled' : 'plan.current.active'
            )}
            color={isCancelled ? 'warning' : 'positive'}
          />
        </View>
        <AppText variant="title">{t(`plan.current.periods.${period}`)}</AppText>
        <AppText color="textMuted">
          {t(willRenew ? 'plan.current.renewsOn' : 'plan.current.endsOn', {
            date: format.date(currentPeriodEnd),
          })}
        </AppText>
      </Panel>
      {bonusDuration !== '' && (
        <Panel>
          <ListRow
            icon={Gift}
            color="premium"
            title={t('plan.current.bonusTitle', { duration: bonusDuration })}
            subtitle={t('plan.current.bonusHint')}
          />
        </Panel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.xs,
  },
});
