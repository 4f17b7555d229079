import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';

/** Lists a destination's currencies for a picker, its own currency first. */
export function useCurrencyOptions(destination?: Schema<'Destination'>) {
  const { t } = useTranslation();
  if (!destination) {
    return [];
  }

  // The feed can add a currency that has no name here yet.
  const names: Record<string, string> = t('transfers.currencies', {
    returnObjects: true,
  });
  const { currencies, defaultCurrency } = destination;
  return [
    defaultCurrency,
    ...currencies.filter((code) => code !== defaultCurrency),
  ].map((code) => ({
    value: code,
    label: names[code] ? `${code} · ${names[code]}` : code,
  }));
}
