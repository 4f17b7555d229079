import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../../api/types';
import { useServices } from '../../../services';
import { colors, radii, spacing } from '../../../theme';
import { AppText, CATEGORY_STYLES, Icon, Touchable } from '../../common';

type Category = Schema<'Category'>;

interface CategoryGridProps {
  categories: readonly Category[];
  value: Category;
  onChange: (category: Category) => void;
}

export function CategoryGrid({
  categories,
  value,
  onChange,
}: CategoryGridProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  return (
    <View
      role="radiogroup"
      aria-label={t('transaction.category')}
      style={styles.grid}
    >
      {categories.map((category) => {
        const { icon, color } = CATEGORY_STYLES[category];
        const isSelected = category === value;
        return (
          <Touchable
            key={category}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              haptics.trigger('selection');
              onChange(category);
            }}
            style={[
              styles.tile,
              isSelected && { backgroundColor: colors[color] },
            ]}
          >
            <Icon
              icon={icon}
              size={22}
              color={isSelected ? 'textOnFill' : color}
            />
            <AppText
              align="center"
              variant={isSelected ? 'secondaryStrong' : 'secondary'}
              color={isSelected ? 'textOnFill' : 'textPrimary'}
            >
              {t(`common.categories.${category}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
});
