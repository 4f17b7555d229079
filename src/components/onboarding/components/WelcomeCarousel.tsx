import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { COMPACT_WINDOW_HEIGHT, spacing } from '../../../theme';
import { AppText, PageDots } from '../../common';
import {
  BudgetArtwork,
  CardsArtwork,
  ScaledArtwork,
  TransfersArtwork,
} from './WelcomeArtwork';

const SLIDES = [
  { name: 'account', Artwork: CardsArtwork },
  { name: 'transfers', Artwork: TransfersArtwork },
  { name: 'budget', Artwork: BudgetArtwork },
] as const;

export function WelcomeCarousel() {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [slideIndex, setSlideIndex] = useState(0);
  const isCompact = height < COMPACT_WINDOW_HEIGHT;

  function trackSlide(event: NativeSyntheticEvent<NativeScrollEvent>) {
    setSlideIndex(Math.round(event.nativeEvent.contentOffset.x / width));
  }

  return (
    <View style={[styles.carousel, !isCompact && styles.spaciousCarousel]}>
      <ScrollView
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={trackSlide}
      >
        {SLIDES.map(({ name, Artwork }) => (
          <View key={name} style={[styles.slide, { width }]}>
            <ScaledArtwork>
              <Artwork />
            </ScaledArtwork>
            <View style={styles.texts}>
              <AppText
                variant={isCompact ? 'subtitle' : 'display'}
                role="heading"
              >
                {t(`onboarding.welcome.slides.${name}.title`)}
              </AppText>
              <AppText color="textMuted">
                {t(`onboarding.welcome.slides.${name}.description`)}
              </AppText>
            </View>
          </View>
        ))}
      </ScrollView>
      <View style={styles.dots}>
        <PageDots count={SLIDES.length} index={slideIndex} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 1, gap: spacing.lg },
  spaciousCarousel: { paddingBottom: spacing.xl },
  slide: { flexGrow: 1, gap: spacing.sm },
  texts: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  dots: { alignItems: 'flex-start', paddingHorizontal: spacing.gutter },
});
