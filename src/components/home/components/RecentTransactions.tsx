import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { Panel, SectionHeader, TransactionRow } from '../../common';

export function RecentTransactions({
  transactions,
}: {
  transactions: Schema<'Transaction'>[];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTransaction = useCallback(
    (transactionId: string) =>
      navigation.navigate('TransactionDetail', { transactionId }),
    [navigation]
  );

  return (
    <>
      <SectionHeader
        title={t('home.recent')}
        action={{
          label: t('common.seeAll'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Activity' }),
        }}
      />
      <Panel>
        {transactions.map((transaction) => (
          <TransactionRow
            key={transaction.id}
            transaction={transaction}
            onPress={openTransaction}
            showDay
          />
        ))}
      </Panel>
    </>
  );
}
