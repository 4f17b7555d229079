import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../services';
import { createFormatter, type Formatter } from '../utils/formatter';
import { useLanguage } from './useLanguage';

/** Returns the money, date and country formats of the current language. */
export function useFormat(): Formatter {
  const { t } = useTranslation();
  const { clock } = useServices();
  const language = useLanguage();
  return useMemo(
    () => createFormatter(language, t, clock),
    [language, t, clock]
  );
}
