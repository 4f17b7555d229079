import Repeat from 'lucide-react-native/icons/repeat';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { useGetTransferQuery } from '../../../api/endpoints/transfers';
import type { Schema } from '../../../api/types';
import { useIsOffline } from '../../../hooks/useIsOffline';
import {
  CopyRow,
  DetailRow,
  ErrorState,
  ListRow,
  Panel,
  SkeletonRows,
} from '../../common';
import { usePayeeNavigation } from '../hooks/usePayeeNavigation';
import { useReceiptSharing } from '../hooks/useReceiptSharing';
import { useTransferRows } from '../hooks/useTransferRows';
import { getPayeeKey } from '../payees';
import { TransferTimeline } from './TransferTimeline';

interface TransferDetailsProps {
  transaction: Schema<'Transaction'>;
}

/** The timeline and actions of a transfer that the member sent. */
export function TransferDetails({ transaction }: TransferDetailsProps) {
  const { transferId, amountMinor } = transaction;
  return transferId && amountMinor < 0 ? (
    <SentTransferLoader transferId={transferId} />
  ) : null;
}

function SentTransferLoader({ transferId }: { transferId: string }) {
  const { data, error, refetch } = useGetTransferQuery(transferId);
  if (data) {
    return <SentTransfer transfer={data} />;
  }
  return error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <SkeletonRows count={2} />
  );
}

function SentTransfer({ transfer }: { transfer: Schema<'Transfer'> }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const openPayee = usePayeeNavigation();
  const shareReceipt = useReceiptSharing(transfer);
  const { phoneRows, conversionRows } = useTransferRows(transfer);
  const { payee, payeeAccount, amountMinor, note } = transfer;
  const rows = [...phoneRows, ...conversionRows];

  return (
    <>
      {(payeeAccount || rows.length > 0) && (
        <Panel>
          {payeeAccount && (
            <CopyRow label={t('transfers.rows.account')} value={payeeAccount} />
          )}
          {rows.map((row) => (
            <DetailRow key={row.label} {...row} />
          ))}
        </Panel>
      )}
      <TransferTimeline transfer={transfer} />
      <Panel>
        {getPayeeKey(payee) !== undefined && (
          <ListRow
            icon={Repeat}
            color="outgoing"
            title={t('transfers.sendAgain')}
            disabled={isOffline}
            onPress={() => openPayee(payee, { amountMinor, note })}
          />
        )}
        <ListRow
          icon={Share}
          color="accent"
          title={t('transfers.receipt.share')}
          onPress={shareReceipt}
        />
      </Panel>
    </>
  );
}
