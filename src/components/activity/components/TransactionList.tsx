import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';

import type { TransactionFilter } from '../../../api/endpoints/activity';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { colors, spacing } from '../../../theme';
import {
  AppText,
  Banner,
  ErrorState,
  Skeleton,
  SkeletonRows,
} from '../../common';
import { useTransactionPages } from '../hooks/useTransactionPages';
import { buildListItems } from '../listItems';
import { DayGroupRow } from './DayGroupRow';

/** The height that stays mounted, in screens. */
const WINDOW_SIZE = 7;

interface TransactionListProps {
  filter: TransactionFilter;
  header?: ReactElement;
  emptyState: ReactElement;
}

function ListSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton width={72} height={20} />
      <SkeletonRows count={6} />
    </View>
  );
}

/** The transactions that match `filter`, grouped by day and loaded page by page. It spans the gutters. */
export function TransactionList({
  filter,
  header,
  emptyState,
}: TransactionListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const describeError = useErrorMessage();
  const {
    transactions,
    error,
    isComplete,
    loadNextPage,
    retryRequest,
    refetch,
  } = useTransactionPages(filter);
  const items = useMemo(
    () => buildListItems(transactions ?? []),
    [transactions]
  );
  const refreshProps = usePullToRefresh(refetch);

  const openTransaction = useCallback(
    (transactionId: string) =>
      navigation.navigate('TransactionDetail', { transactionId }),
    [navigation]
  );

  function renderEmptyList() {
    if (transactions) {
      return emptyState;
    }
    return error ? (
      <ErrorState error={error} onRetry={retryRequest} />
    ) : (
      <ListSkeleton />
    );
  }

  function renderFooter() {
    if (items.length === 0 || isComplete) {
      return null;
    }
    if (isOffline) {
      return (
        <AppText variant="secondary" color="textMuted" align="center">
          {t('activity.olderOffline')}
        </AppText>
      );
    }
    return error ? (
      <Banner
        tone="danger"
        title={t('activity.olderFailed')}
        message={describeError(error)}
        action={{ label: t('common.retry'), onPress: retryRequest }}
      />
    ) : (
      <SkeletonRows count={2} />
    );
  }

  return (
    <FlatList
      // A new filter starts at the top.
      key={JSON.stringify(filter)}
      tabIndex={0}
      data={items}
      keyExtractor={(item) => item.transaction.id}
      renderItem={({ item }) => (
        <DayGroupRow {...item} onPress={openTransaction} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={renderFooter()}
      initialNumToRender={12}
      windowSize={WINDOW_SIZE}
      onEndReached={error ? undefined : loadNextPage}
      onEndReachedThreshold={1.5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      indicatorStyle="white"
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          {...refreshProps}
          tintColor={colors.textMuted}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surfaceRaised}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  skeleton: { gap: spacing.sm },
});
