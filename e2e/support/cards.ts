import { randomUUID } from 'node:crypto';
import type { Schema } from '../../src/api/types';
import type { DevServer, Member } from './devServer';

interface CardPaymentOptions {
  kind?: 'card' | 'atm';
  amountMinor: number;
  merchant: string;
  requires3ds?: boolean;
  merchantCategoryCode?: string;
  originalAmountMinor?: number;
  originalCurrency?: string;
}

export const ONLINE_PURCHASE: CardPaymentOptions = {
  amountMinor: 8999,
  merchant: 'Nordic Outdoor Store',
  requires3ds: true,
};

export function sendCardPayment(
  devServer: DevServer,
  { userId }: Member,
  options: CardPaymentOptions
): Promise<Schema<'CardPaymentDecision'> & { paymentId: string }> {
  return devServer.post('/dev/card-payments', {
    userId,
    kind: 'card',
    requires3ds: false,
    ...options,
  });
}

export function orderPhysicalCard(
  devServer: DevServer,
  member: Member
): Promise<Schema<'Card'>> {
  return devServer.sendAs(member, 'POST', '/cards/physical', {
    idempotencyKey: randomUUID(),
    address: { line1: '12 rue Oberkampf', postalCode: '75011', city: 'Paris' },
  });
}

/** Resolves to the last digits printed on the card. */
export async function shipPhysicalCard(
  devServer: DevServer,
  { userId }: Member,
  status: 'shipped' | 'delivered'
): Promise<string> {
  const { last4 } = await devServer.post<{ last4: string }>(
    '/dev/card-shipments',
    { userId, status }
  );
  return last4;
}

export async function listCards(
  devServer: DevServer,
  member: Member
): Promise<Schema<'Card'>[]> {
  const { cards } = await devServer.sendAs<Schema<'CardList'>>(
    member,
    'GET',
    '/cards'
  );
  return cards;
}
