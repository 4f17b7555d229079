import { formatCountdown, formatDate, toCalendarDate } from './dates';

describe('toCalendarDate', () => {
  it.each([0, 23])('keeps the local day at hour %i', (hour) => {
    expect(toCalendarDate(new Date(1990, 4, 17, hour))).toBe('1990-05-17');
  });
});

describe('formatDate', () => {
  it('reads a calendar date as local midnight', () => {
    expect(formatDate('1990-05-17', 'd MMMM yyyy HH:mm', 'en')).toBe(
      '17 May 1990 00:00'
    );
  });

  it('writes the first day of a month as an ordinal in French', () => {
    expect(formatDate('2027-02-01', 'd MMMM', 'fr')).toBe('1er février');
  });

  it('names a month in French', () => {
    expect(formatDate('2027-08', 'LLLL', 'fr')).toBe('août');
  });
});

describe('formatCountdown', () => {
  it.each([
    [252, '4:12'],
    [60, '1:00'],
    [0.2, '0:01'],
    [-3, '0:00'],
  ])('formats %d seconds as %s', (remainingSec, expected) => {
    expect(formatCountdown(remainingSec)).toBe(expected);
  });
});
