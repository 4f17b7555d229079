import {
  appendAmountKey,
  formatAmountInput,
  parseAmountInput,
} from './amountInput';

describe('parseAmountInput', () => {
  it.each([
    ['12,50', 1250],
    ['12.50', 1250],
    ['12,5', 1250],
    ['12', 1200],
    ['12.', 1200],
    ['.5', 50],
    ['19.99', 1999],
  ])('reads %s with either decimal separator', (text, amountMinor) => {
    expect(parseAmountInput(text)).toEqual({ amountMinor });
  });

  it.each(['€1,234.50', '1.234,50', '1\u202f234,50\u00a0€'])(
    'reads the pasted amount %s',
    (text) => {
      expect(parseAmountInput(text)).toEqual({ amountMinor: 123450 });
    }
  );

  it.each([
    ['', 'empty'],
    ['-5', 'negative'],
    ['\u22125', 'negative'],
    ['1,234', 'ambiguous'],
    ['1.234', 'ambiguous'],
    ['0.125', 'too_many_decimals'],
    ['1234567890', 'too_large'],
    ['1e3', 'invalid'],
    ['1.2.3', 'invalid'],
    ['.', 'invalid'],
  ])('refuses "%s" as %s', (text, error) => {
    expect(parseAmountInput(text)).toEqual({ error });
  });

  it('refuses decimals in a currency that has none', () => {
    expect(parseAmountInput('10.5', 0)).toEqual({ error: 'too_many_decimals' });
  });
});

describe('formatAmountInput', () => {
  it('omits the decimals of a whole amount', () => {
    expect(formatAmountInput(150000, 'en')).toBe('1500');
  });

  it('uses the separator of the language', () => {
    expect(formatAmountInput(50, 'fr')).toBe('0,50');
  });
});

describe('appendAmountKey', () => {
  it('starts a leading separator with zero', () => {
    expect(appendAmountKey('', '.')).toBe('0.');
  });

  it('replaces a leading zero', () => {
    expect(appendAmountKey('0', '7')).toBe('7');
  });

  it.each([
    ['a second separator', '1.5', '.'],
    ['a third decimal', '1.50', '9'],
    ['a seventh digit', '123456', '7'],
  ])('ignores %s', (_description, text, key) => {
    expect(appendAmountKey(text, key)).toBe(text);
  });
});
