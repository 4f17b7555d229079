import Ban from 'lucide-react-native/icons/ban';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Truck from 'lucide-react-native/icons/truck';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import type { Schema } from '../../../api/types';
import { useReduceMotion } from '../../../hooks/useReduceMotion';
import {
  type ColorName,
  durationsMs,
  getTint,
  radii,
  spacing,
} from '../../../theme';
import {
  type IconComponent,
  PaymentCard,
  PaymentCardText,
  type PaymentCardVariant,
} from '../../common';
import { type DisplayedStatus, getDisplayedStatus } from '../cardRules';

interface StatusStyle {
  /** Without one, the card keeps the design of its type. */
  variant?: PaymentCardVariant;
  icon?: IconComponent;
  outline?: ColorName;
}

const STATUS_STYLES: Record<DisplayedStatus, StatusStyle> = {
  notOrdered: {},
  ordered: { variant: 'inactive', icon: Clock, outline: 'textMuted' },
  shipped: { variant: 'inactive', icon: Truck, outline: 'accent' },
  inactive: { icon: Lock, outline: 'positive' },
  activationLocked: { variant: 'inactive', icon: Lock, outline: 'danger' },
  active: {},
  frozen: { variant: 'frozen', icon: Snowflake },
  lost: { variant: 'inactive', icon: ShieldAlert, outline: 'danger' },
  expired: { variant: 'inactive', icon: CalendarX, outline: 'warning' },
  cancelled: { variant: 'inactive', icon: Ban },
};

interface CardFaceProps {
  type: Schema<'CardType'>;
  /** Undefined for a physical card that has not been ordered. */
  card?: Schema<'Card'>;
  holderName: string;
  details?: Schema<'CardDetails'>;
}

export function CardFace({ type, card, holderName, details }: CardFaceProps) {
  const { t } = useTranslation();
  const rotateY = useFlipRotation(details !== undefined);
  const status = getDisplayedStatus(card);
  const { variant = type, icon, outline } = STATUS_STYLES[status];

  return (
    <Animated.View style={{ transform: [{ perspective: 1000 }, { rotateY }] }}>
      <PaymentCard
        variant={variant}
        label={t(`cards.types.${type}`)}
        last4={card?.last4}
        holderName={holderName}
        expiry={card?.expiry}
        status={
          icon && !details
            ? { icon, label: t(`cards.statuses.${status}`) }
            : undefined
        }
      >
        {details && <RevealedDetails details={details} variant={variant} />}
      </PaymentCard>
      {outline && (
        <View
          style={[styles.outline, { borderColor: getTint(outline, 0.6) }]}
        />
      )}
    </Animated.View>
  );
}

/** Rotates the card in from its edge whenever `isRevealed` changes. */
function useFlipRotation(isRevealed: boolean) {
  const reduceMotion = useReduceMotion();
  const [progress] = useState(() => new Animated.Value(Number(isRevealed)));

  useEffect(() => {
    Animated.timing(progress, {
      toValue: Number(isRevealed),
      duration: reduceMotion ? 0 : durationsMs.long,
      useNativeDriver: true,
    }).start();
  }, [isRevealed, progress, reduceMotion]);

  return progress.interpolate({
    inputRange: [0, 1],
    outputRange: isRevealed ? ['-90deg', '0deg'] : ['0deg', '90deg'],
  });
}

interface RevealedDetailsProps {
  details: Schema<'CardDetails'>;
  variant: PaymentCardVariant;
}

function RevealedDetails({ details, variant }: RevealedDetailsProps) {
  const { t } = useTranslation();
  const fields = [
    { label: t('cards.details.expiry'), value: details.expiry },
    { label: t('cards.details.cvv'), value: details.cvv },
  ];

  return (
    <View style={styles.details}>
      <PaymentCardText
        cardVariant={variant}
        variant="subtitle"
        tabular
        adjustsFontSizeToFit
      >
        {details.number.replace(/(\d{4})(?=\d)/g, '$1 ')}
      </PaymentCardText>
      <View style={styles.fields}>
        {fields.map(({ label, value }) => (
          <View key={label}>
            <PaymentCardText cardVariant={variant} variant="caption">
              {label}
            </PaymentCardText>
            <PaymentCardText cardVariant={variant} variant="section" tabular>
              {value}
            </PaymentCardText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.panel,
    borderWidth: 1.5,
  },
  details: { gap: spacing.xs },
  fields: { flexDirection: 'row', gap: spacing.xxl },
});
