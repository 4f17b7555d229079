import { i18n } from '../locales/i18n';
import type { ApiErrorCode } from './errors';
import { translateErrorCode } from './translateErrorCode';

const t = i18n.getFixedT('en');

describe('translateErrorCode', () => {
  it('returns the message of a known code', () => {
    expect(translateErrorCode(t, 'insufficient_funds')).toBe(
      'Insufficient funds'
    );
  });

  it('returns the general message for a code of a newer server', () => {
    expect(translateErrorCode(t, 'future_code' as ApiErrorCode)).toBe(
      t('errors.internal_error')
    );
  });
});
