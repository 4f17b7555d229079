import { formatDecimal, formatMoney } from './money';

describe('formatMoney', () => {
  it('puts the symbol first and groups with commas in English', () => {
    expect(formatMoney(123456750, 'EUR', 'en')).toBe('€1,234,567.50');
  });

  it('puts the symbol last and groups with no-break spaces in French', () => {
    expect(formatMoney(128450, 'EUR', 'fr')).toBe('1\u00a0284,50\u00a0€');
  });

  it('uses a true minus sign', () => {
    expect(formatMoney(-2380, 'GBP', 'en')).toBe('\u2212£23.80');
  });

  it('pads an amount below one unit', () => {
    expect(formatMoney(5, 'EUR', 'en')).toBe('€0.05');
  });

  it.each([
    [0, 'JPY', '¥15,814'],
    [2, 'USD', '$158.14'],
    [3, 'KWD', 'KWD\u00a015.814'],
  ])('follows exponent %i', (exponent, currency, expected) => {
    expect(formatMoney(15814, currency, 'en', { exponent })).toBe(expected);
  });

  it.each([
    [4500, '+€45.00'],
    [0, '€0.00'],
  ])('shows a plus sign only above zero: %i', (amountMinor, expected) => {
    expect(formatMoney(amountMinor, 'EUR', 'en', { showPlus: true })).toBe(
      expected
    );
  });

  it.each([
    [1000, '€10'],
    [1050, '€10.50'],
  ])('trims only a zero fraction: %i', (amountMinor, expected) => {
    expect(
      formatMoney(amountMinor, 'EUR', 'en', { trimZeroFraction: true })
    ).toBe(expected);
  });
});

describe('formatDecimal', () => {
  it('uses a comma in French', () => {
    expect(formatDecimal('1.0800', 'fr')).toBe('1,0800');
  });
});
