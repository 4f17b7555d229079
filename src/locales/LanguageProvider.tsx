import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { type Services, useServices } from '../services';
import { i18n } from './i18n';
import { type Language, resolveLanguage } from './language';

const LANGUAGE_STORAGE_KEY = 'language';

/** Switches the app to `language` and remembers the choice on this device. */
export async function saveLanguage(
  { storage }: Services,
  language: Language
): Promise<void> {
  await i18n.changeLanguage(language);
  await storage.setItem(LANGUAGE_STORAGE_KEY, language);
}

async function loadLanguage({ storage, locale }: Services): Promise<void> {
  await i18n.changeLanguage(resolveLanguage(...locale.getLanguageTags()));
  const savedTag = await storage.getItem(LANGUAGE_STORAGE_KEY);
  if (savedTag) {
    await i18n.changeLanguage(resolveLanguage(savedTag));
  }
}

/** Renders `children` in the saved language, or else in the first device language that the app has. */
export function LanguageProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    loadLanguage(services).finally(() => setIsLoaded(true));
  }, [services]);

  return isLoaded ? (
    <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
  ) : null;
}
