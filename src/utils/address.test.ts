import { formatAddress } from './address';

it('puts the postcode first in France', () => {
  const address = { line1: '1 rue Neuve', postalCode: '69002', city: 'Lyon' };

  expect(formatAddress(address, 'FR')).toBe('1 rue Neuve\n69002 Lyon');
});

it('puts the city first in the United Kingdom', () => {
  const address = { line1: '5 Park Row', postalCode: 'LS1 5HD', city: 'Leeds' };

  expect(formatAddress(address, 'GB')).toBe('5 Park Row\nLeeds LS1 5HD');
});
