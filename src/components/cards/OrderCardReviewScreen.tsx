import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { refreshCards, useListCardsQuery } from '../../api/endpoints/cards';
import { type ApiError, convertToApiError } from '../../api/errors';
import type { Schema } from '../../api/types';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormat } from '../../hooks/useFormat';
import { useHome } from '../../hooks/useHome';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { formatAddress } from '../../utils/address';
import { createUuid } from '../../utils/createUuid';
import {
  Banner,
  Button,
  DetailRow,
  Divider,
  ErrorState,
  OfflineBanner,
  Panel,
  ResultScreen,
  Screen,
  SkeletonRows,
} from '../common';
import { findCardByType } from './cardRules';
import { CardPreview } from './components/CardPreview';
import { OrderErrorBanner } from './components/OrderErrorBanner';

export function OrderCardReviewScreen({
  navigation,
  route,
}: ScreenProps<'OrderCardReview'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { user } = useCurrentUser();
  const isOffline = useIsOffline();
  const dispatch = useAppDispatch();
  const { sendConfirmed, biometricIcon } = useConfirmation();
  const { home } = useHome();
  const { data: cardList, error, refetch } = useListCardsQuery();
  const [idempotencyKey] = useState(createUuid);
  const [orderedCard, setOrderedCard] = useState<Schema<'Card'>>();
  const [orderError, setOrderError] = useState<ApiError>();
  const [isOrdering, setIsOrdering] = useState(false);
  const { address } = route.params;

  async function handleOrder() {
    setOrderError(undefined);
    setIsOrdering(true);
    try {
      const outcome = await sendConfirmed<Schema<'Card'>>({
        request: {
          method: 'POST',
          path: '/cards/physical',
          body: { idempotencyKey, address },
        },
        reason: t('cards.prompts.order'),
        invalidates: ['Card', 'Account', 'Transaction'],
      });
      if (outcome.status === 'sent') {
        setOrderedCard(outcome.data);
      }
    } catch (cause) {
      await dispatch(refreshCards());
      setOrderError(convertToApiError(cause));
    } finally {
      setIsOrdering(false);
    }
  }

  // After a lost reply, the card list shows whether the order went through.
  const delivery = (orderedCard ?? findCardByType(cardList, 'physical'))
    ?.delivery;
  if (delivery) {
    return (
      <ResultScreen
        status="success"
        title={t('cards.order.successTitle')}
        description={t('cards.order.successDescription', {
          date: format.date(delivery.expectedBy),
        })}
        onDone={() => navigation.popToTop()}
      />
    );
  }

  if (!cardList || !home) {
    return (
      <Screen title={t('cards.order.review')}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <SkeletonRows />
        )}
      </Screen>
    );
  }

  const { currency, physicalCardFeeMinor } = cardList;
  const { balanceMinor } = home.account;
  const balanceAfterMinor = balanceMinor - physicalCardFeeMinor;
  const hasFunds = balanceAfterMinor >= 0;

  return (
    <Screen
      title={t('cards.order.review')}
      footer={
        <>
          {orderError && hasFunds && <OrderErrorBanner error={orderError} />}
          {!hasFunds && (
            <Banner
              tone="danger"
              title={t('errors.insufficient_funds')}
              message={t('cards.order.shortfall', {
                amount: format.money(-balanceAfterMinor, currency),
              })}
              action={{
                label: t('cards.remedies.topUp'),
                onPress: () => navigation.navigate('TopUp'),
              }}
            />
          )}
          <Button
            variant="outgoing"
            icon={biometricIcon}
            label={t('cards.order.confirm', {
              fee: format.money(physicalCardFeeMinor, currency, {
                trimZeroFraction: true,
              }),
            })}
            onPress={handleOrder}
            busy={isOrdering}
            disabled={isOffline || !hasFunds}
          />
        </>
      }
    >
      <OfflineBanner />
      <CardPreview holderName={cardList.holderName} />
      <Panel>
        <DetailRow
          label={t('cards.order.deliverTo')}
          value={formatAddress(address, user?.residenceCountry)}
        />
        <DetailRow
          label={t('cards.order.validity')}
          value={t('cards.order.years', { years: cardList.validityYears })}
        />
        <Divider />
        <DetailRow
          label={t('cards.order.fee')}
          value={format.money(physicalCardFeeMinor, currency)}
        />
        <DetailRow
          label={t(
            hasFunds ? 'cards.order.balanceAfter' : 'cards.order.balance'
          )}
          value={format.money(
            hasFunds ? balanceAfterMinor : balanceMinor,
            currency
          )}
        />
      </Panel>
    </Screen>
  );
}
