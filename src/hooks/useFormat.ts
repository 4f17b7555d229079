import { startOfDay } from 'date-fns/startOfDay';
import { useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../services';
import { createFormatter, type Formatter } from '../utils/formatter';
import { useLanguage } from './useLanguage';

/** Returns the money, date and country formats of the current language. */
export function useFormat(): Formatter {
  const { t } = useTranslation();
  const { clock, lifecycle } = useServices();
  const language = useLanguage();
  // "Today" changes while the app is in the background, although its data does not.
  const todayMs = useSyncExternalStore(lifecycle.subscribe, () =>
    startOfDay(clock.now()).getTime()
  );
  return useMemo(
    () => createFormatter(language, t, todayMs),
    [language, t, todayMs]
  );
}
