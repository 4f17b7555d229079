import { CREDENTIAL_PREFIX } from '../../dev/preview/browserStore';
import { expect, test } from './fixtures';

test('crash screen', async ({ app, page, capture, t }) => {
  await app.open();
  await page.addInitScript((prefix) => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.startsWith(prefix)) {
        throw new Error('keychain unavailable');
      }
      return getItem.call(this, key);
    };
  }, CREDENTIAL_PREFIX);

  await app.restart();

  await expect(app.getButton(t('system.crash.restart'))).toBeVisible();
  await capture('screen');
});
