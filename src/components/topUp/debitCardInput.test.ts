import { maskCardNumber, maskExpiry } from './debitCardInput';

describe('maskCardNumber', () => {
  it('regroups a pasted number', () => {
    expect(maskCardNumber('4242-4242-4242-4242')).toBe('4242 4242 4242 4242');
  });
});

describe('maskExpiry', () => {
  it.each(['0829', '829', '8/29', '08 / 29', '08/2029', '8/2029'])(
    'reads %s',
    (text) => {
      expect(maskExpiry(text)).toBe('08/29');
    }
  );

  it('reads January without its leading zero', () => {
    expect(maskExpiry('1/30')).toBe('01/30');
  });

  it('lets the separator be deleted', () => {
    expect(maskExpiry('12/')).toBe('12');
  });
});
