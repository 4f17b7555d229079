import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetDestinationQuery } from '../../api/endpoints/transfers';
import { isApiError } from '../../api/errors';
import { useHasExpired } from '../../hooks/useCountdown';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useHome } from '../../hooks/useHome';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useLanguage } from '../../hooks/useLanguage';
import type { ScreenProps } from '../../navigation/types';
import { formatAmountInput, parseAmountInput } from '../../utils/amountInput';
import {
  Banner,
  Button,
  ErrorState,
  OfflineBanner,
  OptionSheet,
  Screen,
} from '../common';
import { isNoteTooLong, NoteField } from './components/NoteField';
import { QuoteCalculator } from './components/QuoteCalculator';
import { RateHold } from './components/RateHold';
import { useCurrencyOptions } from './hooks/useCurrencyOptions';
import { useDraftCreation } from './hooks/useDraftCreation';
import { useLiveQuote } from './hooks/useLiveQuote';

export function WorldQuoteScreen({ route }: ScreenProps<'WorldQuote'>) {
  const { beneficiary, prefill } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const describeError = useErrorMessage();
  const isOffline = useIsOffline();
  const { home } = useHome();
  const destination = useGetDestinationQuery(beneficiary.country);
  const currencyOptions = useCurrencyOptions(destination.data);
  const draft = useDraftCreation();

  const [amountText, setAmountText] = useState(
    prefill?.amountMinor ? formatAmountInput(prefill.amountMinor, language) : ''
  );
  const [note, setNote] = useState(prefill?.note ?? '');
  const [currency, setCurrency] = useState(route.params.receiveCurrency);
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);

  const receiveCurrency = currency ?? destination.data?.defaultCurrency;
  const { amountMinor, error: inputError } = parseAmountInput(amountText);
  const { quote, isLoading, refreshQuote, ...quoting } = useLiveQuote(
    amountMinor,
    receiveCurrency,
    beneficiary.country
  );
  const isRefusedAsExpired = draft.error?.code === 'quote_expired';
  const isExpired = useHasExpired(quote?.expiresAt) || isRefusedAsExpired;

  // An error is shown beside its field, or in a banner when it has none.
  const error = quoting.error ?? (isRefusedAsExpired ? undefined : draft.error);
  const errorField = isApiError(error) ? error.field : undefined;
  const getAmountError = () => {
    if (inputError && inputError !== 'empty') {
      return t(`common.amountErrors.${inputError}`);
    }
    return errorField === 'amountMinor' ? describeError(error) : undefined;
  };
  const needsRefresh = isExpired || (quoting.error && !errorField);

  if (!destination.data && destination.error) {
    return (
      <Screen title={t('transfers.world.title')}>
        <ErrorState error={destination.error} onRetry={destination.refetch} />
      </Screen>
    );
  }

  const primaryButton = needsRefresh ? (
    <Button
      icon={RefreshCw}
      label={t('transfers.world.refresh')}
      disabled={isOffline}
      onPress={() => {
        draft.clearError();
        refreshQuote();
      }}
    />
  ) : (
    <Button
      label={t('common.continue')}
      disabled={!quote || isNoteTooLong(note, beneficiary) || isOffline}
      busy={draft.isCreating}
      onPress={() =>
        draft.openReview({
          type: 'world',
          beneficiaryId: beneficiary.id,
          quoteId: quote?.id,
          amountMinor,
          receiveCurrency,
          note,
        })
      }
    />
  );

  return (
    <Screen title={t('transfers.world.title')} footer={primaryButton}>
      <OfflineBanner />
      {error && errorField !== 'amountMinor' && errorField !== 'note' && (
        <Banner tone="danger" message={describeError(error)} />
      )}
      <QuoteCalculator
        amountText={amountText}
        onChangeAmountText={(text) => {
          setAmountText(text);
          draft.clearError();
        }}
        amountError={getAmountError()}
        account={home?.account}
        recipientName={beneficiary.name}
        receiveCurrency={receiveCurrency}
        onCurrencyPress={() => setIsChoosingCurrency(true)}
        quote={quote}
        isLoading={isLoading}
        isExpired={isExpired}
      />
      {quote && <RateHold expiresAt={quote.expiresAt} isExpired={isExpired} />}
      <NoteField
        beneficiary={beneficiary}
        value={note}
        onChangeText={(text) => {
          setNote(text);
          draft.clearError();
        }}
        draftError={draft.error}
      />
      <OptionSheet
        visible={isChoosingCurrency}
        onClose={() => setIsChoosingCurrency(false)}
        title={t('transfers.fields.currency')}
        options={currencyOptions}
        value={receiveCurrency}
        onSelect={(selectedCurrency) => {
          setCurrency(selectedCurrency);
          draft.clearError();
        }}
        searchable
      />
    </Screen>
  );
}
