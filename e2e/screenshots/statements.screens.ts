import { holdRequests, moveToNextMonth, payByCard } from '../support/history';
import { expect, test } from './fixtures';

test('Statements', async ({ app, devServer, page, t, capture }) => {
  const member = await devServer.createMember({ balanceMinor: 185000 });
  for (const amountMinor of [23480, 41215, 9990]) {
    await moveToNextMonth(devServer, 10);
    await payByCard(devServer, member, 'Halles de Lyon', amountMinor);
  }
  const listUrl = /\/statements$/;
  const failList = await holdRequests(page, listUrl);
  await app.openAs(member);
  await page.getByRole('tab', { name: t('activity.title') }).click();
  await app.pressButton(t('statements.title'));
  await capture('loading');

  failList();
  await expect(app.getText(t('common.loadFailed'))).toBeVisible();
  await capture('error');

  await page.unroute(listUrl);
  await app.pressButton(t('common.retry'));
  await expect(app.getText(t('statements.inProgress'))).toBeVisible();
  await capture('list');

  await app.updateDevice({ isOnline: false });
  await capture('offline');
  await app.updateDevice({ isOnline: true });

  await app.pressButton(t('statements.inProgress'));
  await app.getButton(t('statements.share.pdf')).hover();
  await capture('formats');

  const failDownload = await holdRequests(page, /format=pdf/);
  await app.pressButton(t('statements.share.pdf'));
  await capture('downloading');

  failDownload();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('download-failed');
});
