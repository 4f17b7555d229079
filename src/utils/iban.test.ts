import { formatIban, formatSortCode, parseIban } from './iban';

describe('parseIban', () => {
  it.each([
    'de89 3704 0044 0532 0130 00',
    'DE89\u00a03704\u00a00044\u00a00532\u00a00130\u00a000',
    'DE89\u200b3704\u200b0044\u200b0532\u200b0130\u200b00',
  ])('normalizes the pasted form %s', (text) => {
    expect(parseIban(text)).toEqual({ iban: 'DE89370400440532013000' });
  });

  it.each([
    ['DE89370400#440532013000', 'iban_characters'],
    ['DE89370400440532013001', 'iban_checksum'],
    ['DE8937040044053201300', 'iban_length'],
    ['ZZ89370400440532013000', 'iban_country'],
    ['', 'iban_country'],
  ])('refuses "%s" with %s', (text, error) => {
    expect(parseIban(text)).toEqual({ error });
  });
});

describe('formatIban', () => {
  it('groups by four', () => {
    expect(formatIban('DE89370400440532013000')).toBe(
      'DE89 3704 0044 0532 0130 00'
    );
  });
});

describe('formatSortCode', () => {
  it('groups by two', () => {
    expect(formatSortCode('040004')).toBe('04-00-04');
  });
});
