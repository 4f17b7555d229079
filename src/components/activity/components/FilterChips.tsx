import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { TransactionFilter } from '../../../api/endpoints/activity';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme';
import { CATEGORIES, CATEGORY_STYLES, Chip, OptionSheet } from '../../common';

export type ChipFilter = Omit<TransactionFilter, 'query'>;

interface FilterChipsProps {
  filter: ChipFilter;
  onChange: (filter: ChipFilter) => void;
}

export function FilterChips({ filter, onChange }: FilterChipsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { direction, category, month } = filter;
  const scrollerRef = useRef<ScrollView>(null);

  // The category chip is last, and its name can push it past a narrow screen's edge.
  function revealCategoryChip() {
    if (category) {
      scrollerRef.current?.scrollToEnd();
    }
  }

  return (
    <>
      <ScrollView
        ref={scrollerRef}
        onContentSizeChange={revealCategoryChip}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        <Chip
          label={t('activity.filters.all')}
          selected={!direction && !category && !month}
          onPress={() => onChange({})}
        />
        {month && (
          <Chip
            selected
            icon={X}
            label={format.monthYear(month)}
            onPress={() => onChange({ ...filter, month: undefined })}
          />
        )}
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
          ...CATEGORIES.map((value) => ({
            value,
            label: t(`common.categories.${value}`),
            ...CATEGORY_STYLES[value],
          })),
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
  scroller: { flexGrow: 0, flexShrink: 0, marginVertical: -spacing.xs },
  chips: { gap: 6, paddingHorizontal: spacing.gutter },
});
