import { i18n } from '../locales/i18n';
import type { Language } from '../locales/language';
import { createFormatter } from './formatter';

// Without an offset these times are local, so the tests pass in any time zone.
function createTestFormatter(language: Language = 'en') {
  return createFormatter(
    language,
    i18n.getFixedT(language),
    new Date(2027, 0, 10).getTime()
  );
}

describe('day', () => {
  it.each([
    ['2027-01-10T00:05', 'Today'],
    ['2027-01-09T23:55', 'Yesterday'],
    ['2027-01-08T12:00', 'Friday 8 January'],
    ['2026-12-31T12:00', 'Thursday 31 December 2026'],
    ['2027-01-11T12:00', 'Monday 11 January'],
  ])('names %s as %s', (time, expected) => {
    expect(createTestFormatter().day(time)).toBe(expected);
  });

  it('capitalizes a French weekday', () => {
    expect(createTestFormatter('fr').day('2027-01-08T12:00')).toBe(
      'Vendredi 8 janvier'
    );
  });
});

describe('timeOrDayTime', () => {
  it.each([
    ['2027-01-10T00:05', '00:05'],
    ['2027-01-08T12:44', '8 Jan, 12:44'],
  ])('adds the date only when it is not today: %s', (time, expected) => {
    expect(createTestFormatter().timeOrDayTime(time)).toBe(expected);
  });
});
