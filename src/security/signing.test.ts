import { deriveCodeHash, deriveCodeKey, signWithCodeKey } from './signing';

// The expected values come from node:crypto.
const DEVICE_SECRET = 'AAECAwQFBgcICQoLDA0ODxAREhMUFRYXGBkaGxwdHh8=';
const CODE_KEY = '9gL3T4/FT5+a9fOCAV8MzstL+JekM83owTRm2f2VUUc=';

describe('signing', () => {
  it('derives the code hash', () => {
    expect(deriveCodeHash(DEVICE_SECRET, '482913')).toBe(
      '+Tr3DAHCHTL8biwi7dzMUAmeuTiLC/km0uno26msNYY='
    );
  });

  it('derives the code key', () => {
    expect(deriveCodeKey(DEVICE_SECRET, '482913')).toBe(CODE_KEY);
  });

  it('signs the method, path, query, nonce and UTF-8 body', () => {
    const header = signWithCodeKey(
      {
        method: 'POST',
        path: '/transfers',
        params: { a: 1 },
        body: { note: 'café' },
      },
      'nonce',
      CODE_KEY
    );

    expect(header).toBe(
      'code:nonce:TGiNL+JXcfgnSblN+BYmJsrXp5PHukA02aImXbOzQXY='
    );
  });
});
