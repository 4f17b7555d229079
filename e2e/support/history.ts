import type { Page } from '@playwright/test';
import { sendCardPayment } from './cards';
import type { DevServer, Member } from './devServer';

const MERCHANT_CATEGORY_CODES = {
  groceries: '5411',
  eating_out: '5812',
  transport: '4111',
  shopping: '5651',
};

export type PurchaseCategory = keyof typeof MERCHANT_CATEGORY_CODES;

/** Authorizes a card payment, and resolves to its payment ID. */
export async function payByCard(
  devServer: DevServer,
  member: Member,
  merchant: string,
  amountMinor: number,
  category: PurchaseCategory = 'groceries'
): Promise<string> {
  const { paymentId } = await sendCardPayment(devServer, member, {
    merchant,
    amountMinor,
    merchantCategoryCode: MERCHANT_CATEGORY_CODES[category],
  });
  return paymentId;
}

/** Moves the server's clock forward to noon UTC on `day` of the month after its current one. */
export async function moveToNextMonth(
  devServer: DevServer,
  day: number
): Promise<Date> {
  const { now } = await devServer.get<{ now: string }>('/dev/clock');
  const time = new Date(now);
  time.setUTCMonth(time.getUTCMonth() + 1, day);
  time.setUTCHours(12, 0, 0, 0);
  await devServer.put('/dev/clock', { now: time });
  return time;
}

const PURCHASES: [string, number, PurchaseCategory][] = [
  ['Marché Bastille', 4380, 'groceries'],
  ['Chez Paulette', 3800, 'eating_out'],
  ['Metro', 2150, 'transport'],
  ['Halles de Lyon', 6715, 'groceries'],
  ['Atelier Nord', 5900, 'shopping'],
];

const PURCHASE_DAYS_BY_MONTH = [
  [2, 4, 7, 9, 12, 15, 16, 19, 22, 23, 26, 28],
  [1, 3, 6, 8, 11, 13, 16, 17, 17, 18, 18],
];

/** Creates a member with a month of cleared card payments, and leaves the clock on the 18th of a second one. */
export async function createMemberWithTwoMonths(
  devServer: DevServer
): Promise<Member> {
  const time = await moveToNextMonth(devServer, 1);
  const member = await devServer.createMember({ balanceMinor: 50000 });
  for (const days of PURCHASE_DAYS_BY_MONTH) {
    for (const [index, day] of days.entries()) {
      time.setUTCDate(day);
      time.setUTCMinutes(index * 5);
      await devServer.put('/dev/clock', { now: time });
      const purchase = PURCHASES[index % PURCHASES.length]!;
      const paymentId = await payByCard(devServer, member, ...purchase);
      await devServer.post(`/dev/card-payments/${paymentId}/clearing`, {});
    }
    await devServer.post('/dev/bank-credits', {
      userId: member.userId,
      amountMinor: 185000,
      senderName: 'Studio Lumen',
      reference: 'Salary',
    });
    time.setUTCMonth(time.getUTCMonth() + 1, 1);
  }
  return member;
}

/** Leaves the requests that match `url` unanswered. The returned function fails them, and all later ones. */
export async function holdRequests(
  page: Page,
  url: RegExp
): Promise<() => void> {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => {
    failRequests = resolve;
  });
  await page.route(url, (route) => failure.then(() => route.abort()));
  return failRequests;
}
