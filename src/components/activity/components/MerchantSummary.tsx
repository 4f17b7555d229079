import { useTranslation } from 'react-i18next';

import { useGetMerchantSummaryQuery } from '../../../api/endpoints/activity';
import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { DetailRow, Panel } from '../../common';

interface MerchantSummaryProps {
  transaction: Schema<'Transaction'>;
}

/** The month's total at the merchant of a card payment. */
export function MerchantSummary({ transaction }: MerchantSummaryProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { currentData: summary } = useGetMerchantSummaryQuery(transaction.id, {
    skip: transaction.kind !== 'card',
  });
  if (!summary?.paymentCount) {
    return null;
  }
  return (
    <Panel>
      <DetailRow
        label={t('activity.spentHere', { month: format.month(summary.month) })}
        value={t('activity.merchantTotal', {
          amount: format.money(summary.totalMinor, transaction.currency),
          count: summary.paymentCount,
        })}
      />
    </Panel>
  );
}
