import { buildAccount } from '../../../dev/testServer/routes/account';
import { buildSepaQrPayload, listAccountDetails } from './accountDetails';

const IBAN = 'FR1420041010050500013M02606';

describe('listAccountDetails', () => {
  it('lists the sort code and account number of a UK account', () => {
    const account = buildAccount({
      iban: undefined,
      bic: undefined,
      sortCode: '040004',
      accountNumber: '12345678',
    });

    expect(listAccountDetails(account).map(({ value }) => value)).toEqual([
      'Camille Martin',
      '04-00-04',
      '12345678',
    ]);
  });
});

describe('buildSepaQrPayload', () => {
  it('writes one field on each line', () => {
    expect(buildSepaQrPayload('Léa Bernard', IBAN, 'FLRNFRPP')).toBe(
      `BCD\n002\n1\nSCT\nFLRNFRPP\nLéa Bernard\n${IBAN}`
    );
  });

  it('keeps a name with a line break on one line', () => {
    expect(buildSepaQrPayload('Léa\nBernard', IBAN).split('\n')[5]).toBe(
      'Léa Bernard'
    );
  });

  it('shortens a name to 70 characters', () => {
    expect(
      buildSepaQrPayload('a'.repeat(80), IBAN).split('\n')[5]
    ).toHaveLength(70);
  });
});
