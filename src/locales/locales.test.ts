import { en } from './en';
import { fr } from './fr';
import { resolveLanguage } from './language';

/** Maps each key path to the sorted placeholders of its text. `count` is left out, because a singular can omit it. */
function listPlaceholders(
  resource: object,
  prefix = ''
): Record<string, string[]> {
  const entries = Object.entries(resource).flatMap(([key, value]) => {
    if (typeof value !== 'string') {
      return Object.entries(listPlaceholders(value, `${prefix}${key}.`));
    }
    const placeholders = new Set(value.match(/{{(?!count}})\w+}}/g));
    return [[prefix + key, [...placeholders].sort()] as const];
  });
  return Object.fromEntries(entries);
}

describe('the French resources', () => {
  it('have the placeholders of the English ones', () => {
    expect(listPlaceholders(fr)).toEqual(listPlaceholders(en));
  });
});

describe('resolveLanguage', () => {
  it('takes the first supported language', () => {
    expect(resolveLanguage('de-DE', 'fr-BE', 'en-GB')).toBe('fr');
  });

  it('falls back to English', () => {
    expect(resolveLanguage('pl-PL')).toBe('en');
  });
});
