import { getCountryName, sortCountries } from './countries';

describe('getCountryName', () => {
  it('translates a name', () => {
    expect(getCountryName('DE', 'fr')).toBe('Allemagne');
  });
});

describe('sortCountries', () => {
  it('ignores accents', () => {
    expect(sortCountries(['FR', 'US', 'ES', 'EG'], 'fr')).toEqual([
      'EG',
      'ES',
      'US',
      'FR',
    ]);
  });
});
