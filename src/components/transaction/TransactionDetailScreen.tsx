import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/types';
import { MerchantSummary } from '../activity';
import { CardPaymentDetails } from '../cards/components/CardPaymentDetails';
import { Button, ErrorState, OfflineBanner, Screen, Spacer } from '../common';
import { TransferDetails } from '../transfers/components/TransferDetails';
import { CategoryPanel } from './components/CategoryPanel';
import { TransactionFacts } from './components/TransactionFacts';
import {
  TransactionSkeleton,
  TransactionSummary,
} from './components/TransactionSummary';
import { useTransaction } from './hooks/useTransaction';

export function TransactionDetailScreen({
  navigation,
  route,
}: ScreenProps<'TransactionDetail'>) {
  const { t } = useTranslation();
  const { transactionId } = route.params;
  const { transaction, error, refetch } = useTransaction(transactionId);

  if (!transaction) {
    return (
      <Screen>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <TransactionSkeleton />
        )}
      </Screen>
    );
  }
  return (
    <Screen>
      <OfflineBanner />
      <TransactionSummary transaction={transaction} />
      <TransactionFacts transaction={transaction} />
      <CardPaymentDetails transaction={transaction} />
      <TransferDetails transaction={transaction} />
      <CategoryPanel transaction={transaction} />
      <MerchantSummary transaction={transaction} />
      <Spacer />
      <Button
        variant="text"
        label={t('transaction.help')}
        onPress={() => navigation.navigate('Help', { transactionId })}
      />
    </Screen>
  );
}
