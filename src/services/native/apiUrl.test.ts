import { parseReleaseApiUrl } from './apiUrl';

it('drops the trailing slash of an HTTPS address', () => {
  expect(parseReleaseApiUrl('https://api.example.com/')).toBe(
    'https://api.example.com'
  );
});

it.each([undefined, '', 'http://api.example.com'])('refuses %p', (apiUrl) => {
  expect(() => parseReleaseApiUrl(apiUrl)).toThrow(
    'API_URL must start with https://'
  );
});
