import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { spacing } from '../../../theme';
import { PageDots } from '../../common';

const PAGE_GAP = spacing.sm;

interface CardCarouselProps {
  pages: { key: string; content: ReactNode }[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Pages that snap to the screen's gutters, with the edge of the next one visible. */
export function CardCarousel({
  pages,
  index,
  onIndexChange,
}: CardCarouselProps) {
  const scrollView = useRef<ScrollView>(null);
  const scrolledIndex = useRef(0);
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const pageWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const pageInterval = pageWidth + PAGE_GAP;

  const scrollToSelectedPage = useEffectEvent((animated: boolean) =>
    scrollView.current?.scrollTo({ x: index * pageInterval, animated })
  );

  useEffect(() => {
    // A swipe already moves the pages; scroll only for a selection made elsewhere.
    if (index !== scrolledIndex.current) {
      scrollToSelectedPage(true);
    }
  }, [index]);

  useEffect(() => {
    // A covered screen cannot scroll, so its offset can be out of date on return.
    if (isFocused) {
      scrollToSelectedPage(false);
    }
  }, [isFocused]);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    // An event that arrives after the screen is covered must not select another card.
    if (!navigation.isFocused()) {
      return;
    }
    const nearestIndex = Math.round(
      event.nativeEvent.contentOffset.x / pageInterval
    );
    if (nearestIndex !== scrolledIndex.current && pages[nearestIndex]) {
      scrolledIndex.current = nearestIndex;
      onIndexChange(nearestIndex);
    }
  }

  return (
    <View style={styles.carousel}>
      <ScrollView
        ref={scrollView}
        horizontal
        style={styles.scrollView}
        contentContainerStyle={styles.pages}
        showsHorizontalScrollIndicator={false}
        snapToInterval={pageInterval}
        decelerationRate="fast"
        scrollEventThrottle={16}
        onScroll={handleScroll}
      >
        {pages.map(({ key, content }) => (
          <View key={key} style={{ width: pageWidth }}>
            {content}
          </View>
        ))}
      </ScrollView>
      <View style={styles.dots}>
        <PageDots count={pages.length} index={index} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  carousel: { gap: spacing.md },
  scrollView: { marginHorizontal: -spacing.gutter },
  dots: { alignItems: 'center' },
  pages: { gap: PAGE_GAP, paddingHorizontal: spacing.gutter },
});
