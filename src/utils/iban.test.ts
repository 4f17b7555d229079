import { formatIban, formatSortCode } from './iban';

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
