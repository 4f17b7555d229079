import type { Page } from '@playwright/test';
import { TEST_SECURITY_CODE } from '../dev/seedDevice';
import { expect, test, type DevServer, type PhoneApp } from './fixtures';

/** Opens the simulator page on a member's unlocked Home. */
async function openSimulator(app: PhoneApp, devServer: DevServer, page: Page) {
  await app.openLocked(await devServer.createMember());
  await page.setViewportSize({ width: 1000, height: 900 });
  await page.goto(`/?apiUrl=${devServer.url}`);
  const phone = page.frameLocator('iframe');
  for (const digit of TEST_SECURITY_CODE) {
    await phone.getByRole('button', { name: digit, exact: true }).click();
  }
  await expect(
    phone.getByRole('button', { name: 'Top up' }).first()
  ).toBeVisible();
  return phone;
}

test('the offline switch disconnects the phone', async ({
  app,
  devServer,
  page,
}) => {
  const phone = await openSimulator(app, devServer, page);

  await page.getByLabel('Offline').check();

  await expect(phone.getByText(/You.re offline/).first()).toBeVisible();
});

test("the clock control also moves the phone's clock", async ({
  app,
  devServer,
  page,
}) => {
  const phone = await openSimulator(app, devServer, page);
  await page.getByLabel('App in the background').check();

  await page.getByText('Clock', { exact: true }).click();
  const stepButton = page.getByRole('button', { name: '+15 minutes' });
  await stepButton.click();
  await expect(stepButton).toBeEnabled();
  await page.getByLabel('App in the background').uncheck();

  await expect(phone.getByText('Enter your code')).toBeVisible();
});
