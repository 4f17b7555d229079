import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { expect, test } from './fixtures';
import { moveToNextMonth, payByCard } from './support/history';

async function shareFile(page: Page, buttonName: string): Promise<string> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return readFile(await (await download).path(), 'utf8');
}

test("a member shares last month's statement, which a later reversal has not changed", async ({
  app,
  devServer,
  page,
}) => {
  const paymentDay = await moveToNextMonth(devServer, 28);
  const member = await devServer.createMember({ balanceMinor: 10000 });
  const paymentId = await payByCard(devServer, member, 'Złota Kaczka', 2380);
  await moveToNextMonth(devServer, 1);
  await devServer.post(`/dev/card-payments/${paymentId}/reversal`, {});
  await app.openAs(member);
  await page.getByRole('tab', { name: 'Activity' }).click();
  await app.pressButton('Statements');

  await app.pressButton(/Closing balance €76.20/);
  const csv = await shareFile(page, 'Share CSV');
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.pressButton(/Closing balance €76.20/);
  const pdf = await shareFile(page, 'Share PDF');

  expect(csv).toContain(
    `${paymentDay.toISOString().slice(0, 10)},Card payment,Złota Kaczka,,-23.80,0.00,76.20,EUR`
  );
  expect(pdf).toMatch(/^%PDF-/);
});
