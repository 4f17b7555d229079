import Globe from 'lucide-react-native/icons/globe';
import Landmark from 'lucide-react-native/icons/landmark';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../../theme';
import {
  AppText,
  CATEGORY_STYLES,
  Glow,
  IconBadge,
  Logo,
  Panel,
  PaymentCard,
  ProgressBar,
} from '../../common';

const CANVAS_SIZE = 360;
const BADGE_SIZE = 68;

const TRANSFER_BADGES = [
  { icon: Users, color: 'positive', left: 40, top: 58 },
  { icon: Landmark, color: 'accent', left: 232, top: 40 },
  { icon: Smartphone, color: 'violet', left: 60, top: 252 },
  { icon: Globe, color: 'outgoing', left: 252, top: 234 },
] as const;

const BUDGET_ROWS = [
  { category: 'groceries', progress: 0.72, tilt: '-3deg' },
  { category: 'eating_out', progress: 0.46, tilt: '2deg' },
  { category: 'transport', progress: 0.28, tilt: '-2deg' },
] as const;

/** Fits a decorative drawing of `CANVAS_SIZE` square into the free space. */
export function ScaledArtwork({ children }: { children: ReactNode }) {
  const [scale, setScale] = useState(0);

  function measureScale({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setScale(Math.min(layout.width, layout.height) / CANVAS_SIZE);
  }

  return (
    <View style={styles.frame} onLayout={measureScale} aria-hidden>
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        <Glow color="accent" origin="center" />
        {children}
      </View>
    </View>
  );
}

export function CardsArtwork() {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.backCard}>
        <PaymentCard variant="physical" />
      </View>
      <View style={styles.frontCard}>
        <PaymentCard
          variant="virtual"
          label={t('onboarding.welcome.cardLabel')}
          holderName={t('onboarding.welcome.cardHolder')}
          last4="4821"
        />
      </View>
    </>
  );
}

export function TransfersArtwork() {
  return (
    <>
      <View style={[styles.ring, styles.outerRing]} />
      <View style={[styles.ring, styles.innerRing]} />
      <View style={styles.hub}>
        <Logo size={60} />
      </View>
      {TRANSFER_BADGES.map(({ icon, color, left, top }) => (
        <View key={color} style={[styles.badge, { left, top }]}>
          <IconBadge icon={icon} color={color} size={BADGE_SIZE} />
        </View>
      ))}
    </>
  );
}

export function BudgetArtwork() {
  const { t } = useTranslation();
  return (
    <View style={styles.budgetRows}>
      {BUDGET_ROWS.map(({ category, progress, tilt }) => {
        const { icon, color } = CATEGORY_STYLES[category];
        const label = t(`common.categories.${category}`);
        return (
          <Panel
            key={category}
            padded
            style={[styles.budgetRow, { transform: [{ rotate: tilt }] }]}
          >
            <IconBadge icon={icon} color={color} />
            <View style={styles.budgetBar}>
              <AppText variant="bodyStrong" allowFontScaling={false}>
                {label}
              </AppText>
              <ProgressBar progress={progress} color={color} label={label} />
            </View>
          </Panel>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 160,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  canvas: {
    position: 'absolute',
    width: CANVAS_SIZE,
    height: CANVAS_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  backCard: {
    position: 'absolute',
    top: 54,
    left: 48,
    width: 270,
    transform: [{ rotate: '9deg' }],
  },
  frontCard: {
    position: 'absolute',
    top: 116,
    left: 34,
    width: 290,
    transform: [{ rotate: '-8deg' }],
  },
  ring: {
    position: 'absolute',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
  },
  outerRing: { width: 276, height: 276 },
  innerRing: { width: 184, height: 184 },
  hub: {
    padding: spacing.xl,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  badge: {
    position: 'absolute',
    borderRadius: radii.round,
    backgroundColor: colors.background,
  },
  budgetRows: { width: 290, gap: spacing.lg },
  budgetRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  budgetBar: { flex: 1, gap: spacing.sm },
});
