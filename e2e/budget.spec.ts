import type { NotificationData } from '../src/services';
import { expect, test } from './fixtures';
import { moveToNextMonth, payByCard } from './support/history';

interface Push {
  title: string;
  data: NotificationData;
}

test('a member sets a budget, watches a card payment use it, and opens the alert', async ({
  app,
  devServer,
}) => {
  await moveToNextMonth(devServer, 10);
  const member = await app.openAsMember(
    { balanceMinor: 50000 },
    { notificationPermission: 'granted' }
  );
  await payByCard(devServer, member, 'Marché Bastille', 1000);
  await app.getButton('Budget', true).click();
  await app.pressButton(/^Set a monthly budget/);
  await app.enterCode('100');
  await app.pressButton('Save budget');
  await expect(app.getText('€90.00 left')).toBeVisible();

  await payByCard(devServer, member, 'Marché Bastille', 7500);

  await expect(app.getText('€15.00 left')).toBeVisible();
  await app.pressButton(/^Groceries, €85.00/);
  await expect(app.getButton(/^Marché Bastille/)).toHaveCount(2);

  await app.restart();
  await expect(app.getButton('0', true)).toBeVisible();
  // Setting the clock runs the periodic tasks.
  await app.advanceClock(1000);
  const [alert] = await devServer.get<Push[]>(
    `/dev/pushes?userId=${member.userId}`
  );
  expect(alert?.title).toBe('Monthly budget: 80% used');
  await app.updateDevice({ pressedNotification: alert!.data });
  await app.unlock();
  await expect(app.getText('€15.00 left')).toBeVisible();
});
