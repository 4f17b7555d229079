import { getInitials } from './text';

describe('getInitials', () => {
  it.each([
    ['Léa Bernard', 'LB'],
    ['émile de la Tour', 'ÉT'],
    [' Awa ', 'A'],
    ['', ''],
  ])('takes the first and last word of "%s"', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});
