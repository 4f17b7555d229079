import { type ReactNode, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, {
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import { cardPalettes, colors, getTint, radii, spacing } from '../../theme';
import { AppText, type AppTextProps } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { LogoPetals } from './Logo';

/** ISO/IEC 7810 ID-1. */
const CARD_ASPECT_RATIO = 1.586;
const ARTWORK_WIDTH = 350;
const ARTWORK_HEIGHT = ARTWORK_WIDTH / CARD_ASPECT_RATIO;

export type PaymentCardVariant = keyof typeof cardPalettes;

function Artwork({ variant }: { variant: PaymentCardVariant }) {
  const gradientId = useId();
  const { stops, markOpacity } = cardPalettes[variant];
  return (
    <View aria-hidden style={styles.layer}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${ARTWORK_WIDTH} ${ARTWORK_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            {stops.map((stopColor, index) => (
              <Stop
                key={stopColor}
                offset={index / (stops.length - 1)}
                stopColor={stopColor}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect
          width={ARTWORK_WIDTH}
          height={ARTWORK_HEIGHT}
          fill={`url(#${gradientId})`}
        />
        <G transform="translate(131 -29) scale(6)" opacity={markOpacity}>
          <LogoPetals fill={colors.white} />
        </G>
        {variant === 'physical' && (
          <G transform="translate(22 78)">
            <Rect width={44} height={33} rx={7} fill={colors.sand} />
            <Path
              d="M0 11h15M0 22h15M29 11h15M29 22h15M15 0v33M29 0v33"
              stroke={colors.black}
              strokeOpacity={0.25}
            />
          </G>
        )}
      </Svg>
    </View>
  );
}

interface PaymentCardTextProps extends AppTextProps {
  cardVariant: PaymentCardVariant;
}

/** Text in the ink of a card design. The card's size is fixed, so it barely follows the font scale. */
export function PaymentCardText({
  cardVariant,
  style,
  ...textProps
}: PaymentCardTextProps) {
  return (
    <AppText
      variant="secondaryStrong"
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      {...textProps}
      style={[{ color: cardPalettes[cardVariant].text }, style]}
    />
  );
}

interface PaymentCardProps {
  variant: PaymentCardVariant;
  /** The text in the top right corner, such as "Virtual". */
  label?: string;
  last4?: string;
  holderName?: string;
  expiry?: string;
  status?: { icon: IconComponent; label: string };
  /** Replaces the number, name and expiry. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Fills its parent's width. */
export function PaymentCard({
  variant,
  label,
  last4,
  holderName,
  expiry,
  status,
  children,
  style,
}: PaymentCardProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.card, style]}>
      <Artwork variant={variant} />
      <View style={styles.line}>
        <View aria-hidden>
          <Svg width={28} height={28} viewBox="0 0 48 48">
            <LogoPetals fill={cardPalettes[variant].text} />
          </Svg>
        </View>
        <PaymentCardText
          cardVariant={variant}
          variant="subtitle"
          style={[styles.fill, styles.brand]}
        >
          {t('common.appName')}
        </PaymentCardText>
        <PaymentCardText cardVariant={variant}>{label}</PaymentCardText>
      </View>
      {status && (
        <View style={[styles.layer, styles.statusLayer]}>
          <View style={styles.status}>
            <Icon icon={status.icon} size={16} />
            <AppText variant="secondaryStrong" maxFontSizeMultiplier={1.2}>
              {status.label}
            </AppText>
          </View>
        </View>
      )}
      {children ?? (
        <View style={styles.details}>
          {last4 ? (
            <PaymentCardText
              cardVariant={variant}
              variant="section"
              aria-label={t('common.cardEnding', { last4 })}
              tabular
              style={styles.number}
            >
              {`•••• ${last4}`}
            </PaymentCardText>
          ) : null}
          <View style={styles.line}>
            <PaymentCardText cardVariant={variant} style={styles.fill}>
              {holderName?.toUpperCase()}
            </PaymentCardText>
            <PaymentCardText cardVariant={variant} tabular>
              {expiry}
            </PaymentCardText>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    aspectRatio: CARD_ASPECT_RATIO,
    justifyContent: 'space-between',
    overflow: 'hidden',
    padding: spacing.gutter,
    borderRadius: radii.panel,
  },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
  brand: { fontWeight: '700', letterSpacing: -0.3 },
  details: { gap: 6 },
  number: { fontSize: 20, letterSpacing: 2.5 },
  statusLayer: { alignItems: 'center', justifyContent: 'center' },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: getTint('textOnFill', 0.82),
  },
});
