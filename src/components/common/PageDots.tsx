import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../theme';

interface PageDotsProps {
  count: number;
  index: number;
}

export function PageDots({ count, index }: PageDotsProps) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.pagePosition', {
        position: index + 1,
        total: count,
      })}
      style={styles.dots}
    >
      {Array.from({ length: count }, (_, dotIndex) => (
        <View
          key={dotIndex}
          style={[styles.dot, dotIndex === index && styles.currentDot]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: 6 },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  currentDot: { width: 22, backgroundColor: colors.accent },
});
