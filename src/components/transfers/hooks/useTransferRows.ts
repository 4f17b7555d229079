import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { formatPhone } from '../../../utils/phone';
import { formatRate } from '../rates';

export interface TransferRow {
  label: string;
  value: string;
}

function omitEmptyRows(
  rows: { label: string; value: string | false | undefined }[]
): TransferRow[] {
  return rows.flatMap(({ label, value }) => (value ? [{ label, value }] : []));
}

/** The labelled facts of a transfer that Review, the transaction detail and the receipt share. */
export function useTransferRows(transfer: Schema<'Transfer'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { type, payee, rate, sendCurrency, receiveCurrency } = transfer;

  const phoneRows = omitEmptyRows([
    {
      label: t('transfers.rows.phoneNumber'),
      value: payee.phoneNumber && formatPhone(payee.phoneNumber),
    },
    {
      label: t('transfers.rows.operator'),
      value: type === 'phone' && payee.name,
    },
  ]);
  const noteRows = omitEmptyRows([
    {
      label: t(`transfers.rows.${type === 'member' ? 'note' : 'reference'}`),
      value: transfer.note,
    },
  ]);
  const conversionRows = omitEmptyRows([
    {
      label: t('transfers.rows.rate'),
      value:
        rate && formatRate({ rate, sendCurrency, receiveCurrency }, format),
    },
    {
      label: t(`transfers.rows.${type === 'phone' ? 'credit' : 'received'}`),
      value:
        (type === 'phone' || rate !== undefined) &&
        format.money(transfer.receiveAmountMinor, receiveCurrency, {
          exponent: transfer.receiveExponent,
        }),
    },
  ]);

  return { phoneRows, noteRows, conversionRows };
}
