import { isGuessableCode } from './lockPolicy';

describe('isGuessableCode', () => {
  it.each(['000000', '123456', '654321', '567890', '121212', '123123'])(
    'refuses %s',
    (code) => {
      expect(isGuessableCode(code)).toBe(true);
    }
  );

  it.each(['135790', '482913', '123457'])('accepts %s', (code) => {
    expect(isGuessableCode(code)).toBe(false);
  });
});
