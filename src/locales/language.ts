export const LANGUAGES = ['en', 'fr'] as const;

export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

/** Each name is in its own language, so that its speakers can always find it. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
};

function isLanguage(subtag: string | undefined): subtag is Language {
  return LANGUAGES.some((language) => language === subtag);
}

/** Returns the first supported language among BCP 47 `tags` such as `fr-BE`, or the default language. */
export function resolveLanguage(...tags: string[]): Language {
  return (
    tags.map((tag) => tag.split('-')[0]).find(isLanguage) ?? DEFAULT_LANGUAGE
  );
}
