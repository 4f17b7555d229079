import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { useHome } from '../../../hooks/useHome';
import { useServices } from '../../../services';
import { useToast } from '../../common';
import { getOutcome } from '../outcomes';
import { useTransferRows } from './useTransferRows';

/** Returns a function that opens the share sheet with a text receipt. The receipt has no balance in it. */
export function useReceiptSharing(transfer: Schema<'Transfer'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { share } = useServices();
  const showToast = useToast();
  const { home } = useHome();
  const { phoneRows, noteRows, conversionRows } = useTransferRows(transfer);
  const sentAt = transfer.submittedAt ?? transfer.createdAt;

  const rows = [
    {
      label: t('transfers.rows.amount'),
      value: format.money(transfer.amountMinor, transfer.sendCurrency),
    },
    { label: t('transfers.rows.from'), value: home?.account.holderName },
    {
      label: t('transfers.rows.to'),
      value: transfer.type === 'phone' ? undefined : transfer.payee.name,
    },
    { label: t('transfers.rows.account'), value: transfer.payeeAccount },
    ...phoneRows,
    ...noteRows,
    {
      label: t('transfers.rows.fee'),
      value: format.money(transfer.feeMinor, transfer.sendCurrency),
    },
    ...conversionRows,
    {
      label: t('transfers.rows.date'),
      value: `${format.date(sentAt)}, ${format.time(sentAt)}`,
    },
    {
      label: t('transfers.rows.status'),
      value: t(`transfers.statuses.${getOutcome(transfer)}`),
    },
    { label: t('transfers.rows.id'), value: transfer.id },
  ];
  const lines = rows
    .filter((row) => row.value)
    .map(({ label, value }) => t('transfers.receipt.line', { label, value }));

  return () =>
    share
      .shareText([t('transfers.receipt.title'), '', ...lines].join('\n'))
      .catch(() => showToast(t('transfers.receipt.failed'), 'danger'));
}
