import { type ReactNode, useEffect, useRef, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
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
  const [pageWidth, setPageWidth] = useState(0);
  const pageInterval = pageWidth + PAGE_GAP;

  useEffect(() => {
    // A swipe already moves the pages; scroll only for a selection made elsewhere.
    if (index !== scrolledIndex.current) {
      scrollView.current?.scrollTo({ x: index * pageInterval });
    }
  }, [index, pageInterval]);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    const nearestIndex = Math.round(
      event.nativeEvent.contentOffset.x / pageInterval
    );
    if (nearestIndex !== scrolledIndex.current && pages[nearestIndex]) {
      scrolledIndex.current = nearestIndex;
      onIndexChange(nearestIndex);
    }
  }

  return (
    <View
      style={styles.carousel}
      onLayout={(event) => setPageWidth(event.nativeEvent.layout.width)}
    >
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
      <PageDots count={pages.length} index={index} />
    </View>
  );
}

const styles = StyleSheet.create({
  carousel: { gap: spacing.md },
  scrollView: { marginHorizontal: -spacing.gutter },
  pages: { gap: PAGE_GAP, paddingHorizontal: spacing.gutter },
});
