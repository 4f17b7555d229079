import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useListPhoneOffersQuery } from '../../api/endpoints/transfers';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormat } from '../../hooks/useFormat';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScreenProps } from '../../navigation/types';
import { formatPhone } from '../../utils/phone';
import {
  Banner,
  Button,
  ErrorState,
  ListRow,
  OfflineBanner,
  OptionRow,
  Panel,
  Screen,
  SectionHeader,
  SkeletonRows,
} from '../common';
import { useDraftCreation } from './hooks/useDraftCreation';
import { TRANSFER_TYPE_STYLES } from './transferTypes';

export function PhoneOffersScreen({ route }: ScreenProps<'PhoneOffers'>) {
  const { phoneNumber, prefill } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const describeError = useErrorMessage();
  const isOffline = useIsOffline();
  const { data, error, refetch } = useListPhoneOffersQuery(phoneNumber);
  const draft = useDraftCreation();
  const [selectedId, setSelectedId] = useState<string>();
  const offerId = data?.offers.find((offer) =>
    selectedId
      ? offer.id === selectedId
      : offer.priceMinor === prefill?.amountMinor
  )?.id;

  return (
    <Screen
      title={t('transfers.phone.title')}
      footer={
        <>
          {draft.error && (
            <Banner tone="danger" message={describeError(draft.error)} />
          )}
          <Button
            label={t('common.continue')}
            disabled={!offerId || isOffline}
            busy={draft.isCreating}
            onPress={() =>
              draft.openReview({ type: 'phone', phoneNumber, offerId })
            }
          />
        </>
      }
    >
      <OfflineBanner />
      <Panel>
        <ListRow
          {...TRANSFER_TYPE_STYLES.phone}
          title={formatPhone(phoneNumber)}
          subtitle={data?.operatorName}
        />
      </Panel>
      <SectionHeader title={t('transfers.phone.chooseOffer')} />
      {!data && !error && <SkeletonRows count={4} />}
      {!data && error && <ErrorState error={error} onRetry={refetch} />}
      {data && (
        <Panel>
          {data.offers.map((offer) => (
            <OptionRow
              key={offer.id}
              title={format.money(offer.priceMinor, data.currency)}
              subtitle={t('transfers.phone.credit', {
                amount: format.money(
                  offer.receiveAmountMinor,
                  offer.receiveCurrency,
                  { exponent: offer.receiveExponent, trimZeroFraction: true }
                ),
              })}
              selected={offer.id === offerId}
              onPress={() => {
                setSelectedId(offer.id);
                draft.clearError();
              }}
            />
          ))}
        </Panel>
      )}
    </Screen>
  );
}
