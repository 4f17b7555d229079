import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { TransactionFilter } from '../../../api/endpoints/activity';
import { spacing } from '../../../theme';
import {
  buildCategoryOptions,
  CATEGORIES,
  CATEGORY_STYLES,
  Chip,
  OptionSheet,
} from '../../common';

export type ChipFilter = Pick<TransactionFilter, 'direction' | 'category'>;

interface FilterChipsProps {
  filter: ChipFilter;
  onChange: (filter: ChipFilter) => void;
}

export function FilterChips({ filter, onChange }: FilterChipsProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { direction, category } = filter;
  const scrollViewRef = useRef<ScrollView>(null);

  // The category chip is last, and its name can push it past a narrow screen's edge.
  function revealCategoryChip() {
    if (category) {
      scrollViewRef.current?.scrollToEnd();
    }
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        onContentSizeChange={revealCategoryChip}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        <Chip
          label={t('activity.filters.all')}
          selected={!direction && !category}
          onPress={() => onChange({})}
        />
        {(['in', 'out'] as const).map((value) => (
          <Chip
            key={value}
            label={t(`activity.filters.${value}`)}
            selected={direction === value}
            onPress={() =>
              onChange({
                ...filter,
                direction: direction === value ? undefined : value,
              })
            }
          />
        ))}
        <Chip
          icon={category ? CATEGORY_STYLES[category].icon : undefined}
          label={
            category
              ? t(`common.categories.${category}`)
              : t('activity.filters.category')
          }
          selected={category ? true : undefined}
          onPress={() => setIsSheetOpen(true)}
        />
      </ScrollView>
      <OptionSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('activity.filters.category')}
        value={category ?? 'all'}
        options={[
          {
            value: 'all' as const,
            label: t('activity.filters.allCategories'),
            icon: LayoutGrid,
          },
          ...buildCategoryOptions(t, CATEGORIES),
        ]}
        onSelect={(value) =>
          onChange({ ...filter, category: value === 'all' ? undefined : value })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The chips' touch targets are taller than they look.
  scrollView: { flexGrow: 0, flexShrink: 0, marginVertical: -spacing.xs },
  chips: { gap: 6, paddingHorizontal: spacing.gutter },
});
