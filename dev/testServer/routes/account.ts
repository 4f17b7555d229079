import type { Schema } from '../../../src/api/types';
import { TestServerError } from '../errors';
import type { TestServer } from '../TestServer';

const ACCOUNT_ID = '01943e5c-0000-7000-8000-000000000001';

export const TEST_DEBIT_CARDS = {
  succeeding: '4242424242424242',
  declined: '4000000000000002',
  pending: '4000000000003220',
};

export function buildAccount(
  overrides: Partial<Schema<'Account'>> = {}
): Schema<'Account'> {
  return {
    id: ACCOUNT_ID,
    userId: ACCOUNT_ID,
    holderName: 'Camille Martin',
    iban: 'FR1420041010050500013M02606',
    bic: 'FLRNFRPP',
    currency: 'EUR',
    balanceMinor: 128450,
    owedMinor: 0,
    status: 'active',
    createdAt: '2026-10-01T09:00:00Z',
    ...overrides,
  };
}

export function buildTransaction(
  overrides: Partial<Schema<'Transaction'>> = {}
): Schema<'Transaction'> {
  return {
    id: '01943e5c-0000-7000-8000-0000000000b1',
    accountId: ACCOUNT_ID,
    kind: 'card',
    amountMinor: -2380,
    feeMinor: 0,
    currency: 'EUR',
    counterparty: 'Marché Bastille',
    category: 'groceries',
    status: 'completed',
    createdAt: '2027-01-10T11:42:00Z',
    ...overrides,
  };
}

export function buildHome(
  overrides: Partial<Schema<'Home'>> = {}
): Schema<'Home'> {
  return {
    account: buildAccount(),
    usage: {
      plan: 'free',
      freeTransfersUsed: 1,
      freeTransfersLimit: 3,
      freeAtmWithdrawalsUsed: 0,
      freeAtmWithdrawalsLimit: 0,
    },
    spending: {
      month: '2027-01',
      totalMinor: 44250,
      categories: [
        { category: 'groceries', amountMinor: 26840 },
        { category: 'eating_out', amountMinor: 17410 },
      ],
    },
    recentTransactions: [buildTransaction()],
    serverTime: '2027-01-10T12:00:00Z',
    ...overrides,
  };
}

export function buildLimits(
  overrides: Partial<Schema<'Limits'>> = {}
): Schema<'Limits'> {
  const bounds = {
    minimumMinor: 100,
    maximumMinor: 500000,
    monthlyMinor: 1500000,
  };
  return {
    currency: 'EUR',
    transfers: { ...bounds, remainingMinor: 1495500 },
    topUps: { ...bounds, remainingMinor: 1500000 },
    usage: buildHome().usage,
    fees: {
      memberTransferMinor: 50,
      atmWithdrawalMinor: 100,
      physicalCardMinor: 1000,
      worldMinimumMinor: 200,
      worldBasisPoints: 50,
    },
    resetsAt: '2027-02-01T00:00:00Z',
    ...overrides,
  };
}

export function buildTopUp(
  overrides: Partial<Schema<'TopUp'>> = {}
): Schema<'TopUp'> {
  return {
    id: '01943e5c-0000-7000-8000-0000000000c1',
    transactionId: '01943e5c-0000-7000-8000-0000000000c2',
    amountMinor: 5000,
    currency: 'EUR',
    cardLast4: '4242',
    status: 'completed',
    createdAt: '2027-01-10T12:00:00Z',
    ...overrides,
  };
}

const TOP_UP_RESULTS: Record<string, Partial<Schema<'TopUp'>>> = {
  [TEST_DEBIT_CARDS.succeeding]: { status: 'completed' },
  [TEST_DEBIT_CARDS.declined]: {
    status: 'failed',
    failureReason: 'card_declined',
  },
  [TEST_DEBIT_CARDS.pending]: { status: 'pending' },
};

function requireFound<Item>(item: Item | undefined): Item {
  if (!item) {
    throw new TestServerError(404, 'not_found');
  }
  return item;
}

export function addAccountRoutes(server: TestServer): void {
  const transactions = new Map(
    [buildTransaction()].map((transaction) => [transaction.id, transaction])
  );
  const topUps = new Map<string, Schema<'TopUp'>>();

  server.on('get', '/home', () =>
    buildHome({
      recentTransactions: [...transactions.values()],
      serverTime: new Date(server.clock.now()).toISOString(),
    })
  );
  server.on('get', '/limits', () => buildLimits());
  server.on('get', '/service-info', () => ({
    legalName: 'Florin Example Ltd',
    supportEmail: 'support@example.com',
    termsUrl: 'https://example.com/terms',
  }));
  server.on('put', '/me/language', () => {});

  server.on('get', '/transactions/{id}', ({ params }) =>
    requireFound(transactions.get(params.id))
  );
  server.on('patch', '/transactions/{id}/category', ({ params, body }) => {
    const transaction = {
      ...requireFound(transactions.get(params.id)),
      category: body.category,
    };
    transactions.set(transaction.id, transaction);
    return transaction;
  });

  server.on(
    'post',
    '/top-ups',
    ({ body: { idempotencyKey, amountMinor, card } }) => {
      const result = TOP_UP_RESULTS[card.number];
      if (!result) {
        throw new TestServerError(422, 'invalid_card_number', {
          field: 'card.number',
        });
      }
      const topUp =
        topUps.get(idempotencyKey) ?? buildTopUp({ amountMinor, ...result });
      topUps.set(idempotencyKey, topUp);
      return topUp;
    }
  );
  server.on('get', '/top-ups/{idempotencyKey}', ({ params }) =>
    requireFound(topUps.get(params.idempotencyKey))
  );
}
