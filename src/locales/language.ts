export const LANGUAGES = ['en', 'fr'] as const;

export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

/** Returns the supported language of a BCP 47 `tag` such as `fr-BE`, or the default language. */
export function resolveLanguage(tag: string): Language {
  const primarySubtag = tag.split('-')[0];
  return (
    LANGUAGES.find((language) => language === primarySubtag) ?? DEFAULT_LANGUAGE
  );
}
