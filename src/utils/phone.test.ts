import { formatPhone, normalizePhone } from './phone';

describe('normalizePhone', () => {
  it.each([
    '+33 6 12 34 56 78',
    '06 12 34 56 78',
    '06.12.34.56.78',
    '0033612345678',
    '\u202a+33 6 12 34 56 78\u202c',
  ])('reads %s in a French field', (text) => {
    expect(normalizePhone(text, 'FR')).toBe('+33612345678');
  });

  it('prefers a typed calling code to the country of the field', () => {
    expect(normalizePhone('+44 7400 123456', 'FR')).toBe('+447400123456');
  });

  it.each(['', '06 12', 'call 0612345678', '0612345678 ext. 12'])(
    'refuses "%s"',
    (text) => {
      expect(normalizePhone(text, 'FR')).toBeUndefined();
    }
  );
});

describe('formatPhone', () => {
  it('groups the digits', () => {
    expect(formatPhone('+33612345678')).toBe('+33 6 12 34 56 78');
  });
});
