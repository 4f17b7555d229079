import { StackActions, useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { useGetCardPaymentQuery } from '../../../api/endpoints/cards';
import type { Schema } from '../../../api/types';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useFormat } from '../../../hooks/useFormat';
import { Banner, DetailRow, Panel, SkeletonRows } from '../../common';
import { formatCardName } from '../formatCard';
import { DeclineNotice } from './DeclineNotice';

interface CardPaymentDetailsProps {
  transaction: Schema<'Transaction'>;
}

/** The card part of Transaction detail. Renders nothing for other kinds. */
export function CardPaymentDetails({ transaction }: CardPaymentDetailsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const describeError = useErrorMessage();
  const { id, kind, status, currency, refundedTransactionId } = transaction;
  const isCardPayment = kind === 'card' || kind === 'atm';
  const {
    currentData: payment,
    error,
    refetch,
  } = useGetCardPaymentQuery(id, {
    skip: !isCardPayment,
  });

  if (!isCardPayment) {
    return null;
  }
  if (!payment) {
    return error ? (
      <Banner
        tone="warning"
        message={describeError(error)}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    ) : (
      <SkeletonRows count={1} />
    );
  }

  return (
    <>
      {payment.declineReason && (
        <DeclineNotice
          reason={payment.declineReason}
          cardId={payment.card.id}
        />
      )}
      {payment.holdReleasesAt && (
        <Banner
          icon={Clock}
          title={t('cards.payment.holdTitle')}
          message={t('cards.payment.holdMessage', {
            date: format.date(payment.holdReleasesAt),
          })}
        />
      )}
      {status === 'reversed' && (
        <Banner message={t('cards.payment.released')} />
      )}
      <Panel>
        <DetailRow
          label={t(`cards.payment.${selectCardLabel(transaction)}`)}
          value={formatCardName(t, payment.card)}
        />
        {payment.channel && (
          <DetailRow
            label={t('cards.payment.method')}
            value={t(`cards.channels.${payment.channel}`)}
          />
        )}
        {payment.heldMinor !== undefined && (
          <DetailRow
            label={t('cards.payment.firstHeld')}
            value={format.money(payment.heldMinor, currency)}
          />
        )}
        {payment.refundedMinor > 0 && (
          <DetailRow
            label={t('cards.payment.refunded')}
            value={format.money(payment.refundedMinor, currency)}
            valueColor="positive"
          />
        )}
        {refundedTransactionId && (
          <DetailRow
            label={t('cards.payment.refundOf')}
            value={t('cards.payment.viewPurchase')}
            valueColor="accent"
            onPress={() =>
              // `navigate` would replace the refund, which has the same route name.
              navigation.dispatch(
                StackActions.push('TransactionDetail', {
                  transactionId: refundedTransactionId,
                })
              )
            }
          />
        )}
      </Panel>
    </>
  );
}

function selectCardLabel({ amountMinor, status }: Schema<'Transaction'>) {
  if (amountMinor > 0) {
    return 'refundedTo';
  }
  return status === 'failed' || status === 'reversed'
    ? 'triedWith'
    : 'paidWith';
}
