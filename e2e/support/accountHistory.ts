import type { DevServer, Member } from './devServer';

const PURCHASES = [
  { merchant: 'Atelier Nord', amountMinor: 7890, category: 'shopping' },
  { merchant: 'Navigo', amountMinor: 12100, category: 'transport' },
  { merchant: 'Halles de Lyon', amountMinor: 24460, category: 'groceries' },
  { merchant: 'Chez Paulette', amountMinor: 17410, category: 'eating_out' },
  { merchant: 'Marché Bastille', amountMinor: 2380, category: 'groceries' },
];

/** Creates Camille Martin with a month of card payments in four categories and a balance of €1,284.50. */
export async function createMemberWithSpending(
  devServer: DevServer
): Promise<Member> {
  const member = await devServer.createMember({
    firstName: 'Camille',
    lastName: 'Martin',
    balanceMinor: 188190,
  });
  const { userId } = member;
  for (const { category, ...payment } of PURCHASES) {
    await devServer.post('/dev/card-payments', {
      userId,
      kind: 'card',
      requires3ds: false,
      ...payment,
    });
  }
  return member;
}
