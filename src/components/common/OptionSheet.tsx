import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { useServices } from '../../services';
import { type ColorName, spacing } from '../../theme';
import { foldText } from '../../utils/text';
import { EmptyState } from './EmptyState';
import type { IconComponent } from './Icon';
import { OptionRow } from './OptionRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

const MAX_QUERY_LENGTH = 60;

export interface Option<Value extends string> {
  value: Value;
  label: string;
  /** Muted text at the end of the row. */
  detail?: string;
  /** Further text that a search matches. */
  keywords?: string;
  icon?: IconComponent;
  color?: ColorName;
  leading?: ReactNode;
}

interface OptionListProps<Value extends string> {
  options: readonly Option<Value>[];
  value?: Value;
  onSelect: (value: Value) => void;
  searchable?: boolean;
}

function filterOptions<Value extends string>(
  options: readonly Option<Value>[],
  query: string
) {
  const foldedQuery = foldText(query.trim());
  return options.filter(({ label, detail = '', keywords = '' }) =>
    foldText(`${label} ${detail} ${keywords}`).includes(foldedQuery)
  );
}

function OptionList<Value extends string>({
  options,
  value,
  onSelect,
  searchable,
}: OptionListProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <>
      {searchable && (
        <SearchField
          label={t('common.search')}
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_QUERY_LENGTH}
        />
      )}
      <FlatList
        data={filterOptions(options, query)}
        keyExtractor={(option) => option.value}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        indicatorStyle="white"
        style={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            message={t('common.noMatch', { query: query.trim() })}
          />
        }
        renderItem={({ item }) => (
          <OptionRow
            title={item.label}
            value={item.detail}
            icon={item.icon}
            iconSize={32}
            color={item.color}
            leading={item.leading}
            selected={item.value === value}
            onPress={() => onSelect(item.value)}
            style={styles.row}
          />
        )}
      />
    </>
  );
}

export interface OptionSheetProps<
  Value extends string,
> extends OptionListProps<Value> {
  visible: boolean;
  onClose: () => void;
  title: string;
  description?: string;
}

/** A list of choices that closes when one is selected. */
export function OptionSheet<Value extends string>({
  visible,
  onClose,
  title,
  description,
  onSelect,
  ...listProps
}: OptionSheetProps<Value>) {
  const { haptics } = useServices();
  const selectOption = (value: Value) => {
    haptics.trigger('selection');
    onClose();
    onSelect(value);
  };
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={title}
      description={description}
      scroll={false}
      tall={listProps.searchable}
    >
      <OptionList {...listProps} onSelect={selectOption} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.gutter },
  row: { minHeight: 52, paddingHorizontal: spacing.gutter },
});
