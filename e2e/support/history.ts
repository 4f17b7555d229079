import type { DevServer, Member } from './devServer';

export const MERCHANT_CATEGORY_CODES = {
  groceries: '5411',
  eatingOut: '5812',
  transport: '4111',
  shopping: '5651',
};

/** Authorizes a card payment, and returns its payment ID. */
export async function payByCard(
  devServer: DevServer,
  { userId }: Member,
  merchant: string,
  amountMinor: number,
  merchantCategoryCode = MERCHANT_CATEGORY_CODES.groceries
): Promise<string> {
  const { paymentId } = await devServer.post<{ paymentId: string }>(
    '/dev/card-payments',
    { userId, kind: 'card', merchant, amountMinor, merchantCategoryCode }
  );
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
