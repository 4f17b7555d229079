import { useTranslation } from 'react-i18next';

import { type Language, resolveLanguage } from '../locales/language';

/** Returns the language that the app is displayed in. */
export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return resolveLanguage(i18n.language);
}
