import ChartPie from 'lucide-react-native/icons/chart-pie';
import FileText from 'lucide-react-native/icons/file-text';
import List from 'lucide-react-native/icons/list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOffline } from '../../hooks/useIsOffline';
import type { TabScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { EmptyState, IconButton, OfflineBanner, Screen } from '../common';
import { ActivitySearchField } from './components/ActivitySearchField';
import { type ChipFilter, FilterChips } from './components/FilterChips';
import { TransactionList } from './components/TransactionList';

export function ActivityScreen({ navigation }: TabScreenProps<'Activity'>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [query, setQuery] = useState('');
  const [searchFieldKey, setSearchFieldKey] = useState(0);
  const [chipFilter, setChipFilter] = useState<ChipFilter>({});
  const filter = { ...chipFilter, query: query || undefined };

  function clearFilter() {
    setQuery('');
    setSearchFieldKey((key) => key + 1);
    setChipFilter({});
  }

  const emptyState = Object.values(filter).some(Boolean) ? (
    <EmptyState
      icon={SearchX}
      title={t('activity.noMatch.title')}
      message={
        query
          ? t('activity.noMatch.queryMessage', { query })
          : t('activity.noMatch.filterMessage')
      }
      action={{ label: t('activity.noMatch.action'), onPress: clearFilter }}
    />
  ) : (
    <EmptyState
      icon={List}
      title={t('activity.empty.title')}
      message={t('activity.empty.message')}
      action={
        isOffline
          ? undefined
          : {
              label: t('activity.empty.action'),
              onPress: () => navigation.navigate('TopUp'),
            }
      }
    />
  );

  return (
    <Screen
      largeTitle={t('activity.title')}
      scroll={false}
      padded={false}
      headerRight={
        <View style={styles.actions}>
          <IconButton
            icon={ChartPie}
            label={t('budget.title')}
            onPress={() => navigation.navigate('Budget')}
          />
          <IconButton
            icon={FileText}
            label={t('statements.title')}
            onPress={() => navigation.navigate('Statements')}
          />
        </View>
      }
    >
      <View style={styles.controls}>
        <OfflineBanner />
        <ActivitySearchField key={searchFieldKey} onSearch={setQuery} />
      </View>
      <FilterChips filter={chipFilter} onChange={setChipFilter} />
      <TransactionList filter={filter} emptyState={emptyState} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  controls: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
