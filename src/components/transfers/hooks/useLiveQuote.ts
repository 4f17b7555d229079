import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';

import { useCreateQuoteQuery } from '../../../api/endpoints/transfers';

const TYPING_DELAY_MS = 350;

/** Quotes an amount once typing pauses. `quote` never belongs to another amount or currency. */
export function useLiveQuote(
  amountMinor: number | undefined,
  receiveCurrency: string | undefined,
  country: string
) {
  const [quotedMinor, setQuotedMinor] = useState(amountMinor);
  useEffect(() => {
    const timer = setTimeout(
      () => setQuotedMinor(amountMinor),
      TYPING_DELAY_MS
    );
    return () => clearTimeout(timer);
  }, [amountMinor]);

  const { currentData, error, isFetching, refetch } = useCreateQuoteQuery(
    quotedMinor && receiveCurrency
      ? { amountMinor: quotedMinor, receiveCurrency, country }
      : skipToken,
    // Only the member replaces a held rate.
    { refetchOnReconnect: false, refetchOnMountOrArgChange: true }
  );

  const isLoading =
    Boolean(amountMinor) && (amountMinor !== quotedMinor || isFetching);
  const isSettled = Boolean(amountMinor) && !isLoading;
  return {
    quote: isSettled && !error ? currentData : undefined,
    error: isSettled ? error : undefined,
    isLoading,
    refreshQuote: refetch,
  };
}
