import Check from 'lucide-react-native/icons/check';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../../api/types';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormat } from '../../../hooks/useFormat';
import { colors, spacing } from '../../../theme';
import { formatAddress } from '../../../utils/address';
import { AppText, Icon, IconBadge, Panel } from '../../common';

const BADGE_SIZE = 36;
const STEP_ICONS = { ordered: Package, shipped: Truck, inactive: House };
const STEPS = ['ordered', 'shipped', 'inactive'] as const;

interface DeliveryProgressProps {
  card: Schema<'Card'>;
  delivery: Schema<'CardDelivery'>;
}

export function DeliveryProgress({ card, delivery }: DeliveryProgressProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { user } = useCurrentUser();
  const currentIndex = STEPS.findIndex((step) => step === card.status);
  const stepDates = {
    ordered: card.issuedAt,
    shipped: delivery.shippedAt,
    inactive: delivery.deliveredAt,
  };

  return (
    <Panel padded style={styles.panel}>
      <AppText variant="bodyStrong" role="heading">
        {delivery.deliveredAt
          ? t('cards.delivery.arrived')
          : t('cards.delivery.expectedBy', {
              date: format.date(delivery.expectedBy),
            })}
      </AppText>
      <View style={styles.steps}>
        {STEPS.map((step, index) => {
          const isDone = index <= currentIndex;
          const date = stepDates[step];
          return (
            <View key={step} style={styles.step} accessible>
              {index > 0 && (
                <View style={[styles.connector, isDone && styles.done]} />
              )}
              <IconBadge
                icon={isDone ? Check : STEP_ICONS[step]}
                color={isDone ? 'positive' : 'textMuted'}
                size={BADGE_SIZE}
              />
              <AppText
                variant="secondaryStrong"
                color={isDone ? 'textPrimary' : 'textMuted'}
                align="center"
              >
                {t(`cards.delivery.steps.${step}`)}
              </AppText>
              <AppText variant="caption" color="textMuted" align="center">
                {date
                  ? format.shortDate(date)
                  : !isDone && t('cards.delivery.toCome')}
              </AppText>
            </View>
          );
        })}
      </View>
      <View style={styles.address}>
        <Icon icon={MapPin} color="textMuted" />
        <AppText
          variant="secondary"
          color="textMuted"
          style={styles.addressText}
        >
          {formatAddress(delivery.address, user?.residenceCountry)}
        </AppText>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg },
  steps: { flexDirection: 'row' },
  step: { flex: 1, alignItems: 'center', gap: spacing.xs },
  // Spans from the previous step's badge to this one's.
  connector: {
    position: 'absolute',
    top: BADGE_SIZE / 2 - 1,
    left: '-50%',
    right: '50%',
    height: 2,
    marginHorizontal: BADGE_SIZE / 2 + spacing.xs,
    backgroundColor: colors.border,
  },
  done: { backgroundColor: colors.positive },
  address: { flexDirection: 'row', gap: spacing.sm },
  addressText: { flex: 1 },
});
