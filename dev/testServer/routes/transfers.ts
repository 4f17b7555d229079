import type { Schema } from '../../../src/api/types';
import { TestServerError } from '../errors';
import type { TestServer } from '../TestServer';

const CREATED_AT = '2027-01-10T12:00:00Z';

export const MEMBER_CONTACT = 'lea@example.com';

export const MEMBER_PAYEE: Schema<'Payee'> = {
  type: 'member',
  name: 'Léa B.',
  receiveCurrency: 'EUR',
  recipientUserId: '01943e5c-0000-7000-8000-0000000000d1',
};

export function buildBeneficiary(
  overrides: Partial<Schema<'Beneficiary'>> = {}
): Schema<'Beneficiary'> {
  return {
    id: '01943e5c-0000-7000-8000-0000000000d2',
    userId: '01943e5c-0000-7000-8000-000000000001',
    name: 'Anna Weber',
    country: 'DE',
    iban: 'DE89370400440532013000',
    formattedAccount: 'DE89 3704 0044 0532 0130 00',
    transferType: 'bank',
    referenceMaxLength: 140,
    ...overrides,
  };
}

export function buildTransfer(
  overrides: Partial<Schema<'Transfer'>> = {}
): Schema<'Transfer'> {
  return {
    id: '01943e5c-0000-7000-8000-0000000000d3',
    type: 'member',
    status: 'draft',
    isInstant: true,
    payee: MEMBER_PAYEE,
    amountMinor: 4500,
    feeMinor: 0,
    totalMinor: 4500,
    sendCurrency: 'EUR',
    receiveAmountMinor: 4500,
    receiveCurrency: 'EUR',
    receiveExponent: 2,
    createdAt: CREATED_AT,
    expiresAt: '2027-01-10T12:02:00Z',
    ...overrides,
  };
}

/** Every draft and quote has the same price. A test that needs another replaces the route. */
export function addTransfersRoutes(server: TestServer): void {
  let beneficiaries = [buildBeneficiary()];
  let transfer = buildTransfer();
  let quoteCount = 0;

  server.on('post', '/members/search', ({ body }) => {
    if (body.contact !== MEMBER_CONTACT) {
      throw new TestServerError(404, 'member_not_found');
    }
    return MEMBER_PAYEE;
  });
  server.on('get', '/payees/recent', () => ({ items: [MEMBER_PAYEE] }));

  server.on('get', '/beneficiaries', () => ({ items: beneficiaries }));
  server.on('post', '/beneficiaries', ({ body }) => {
    const beneficiary = buildBeneficiary({ name: body.name });
    beneficiaries = [beneficiary];
    return beneficiary;
  });
  server.on('delete', '/beneficiaries/{id}', ({ params }) => {
    beneficiaries = beneficiaries.filter(({ id }) => id !== params.id);
  });
  server.on('post', '/beneficiaries/{id}/name-check', () => ({
    outcome: 'match',
  }));

  server.on('post', '/phone-offers/search', ({ body }) => ({
    phoneNumber: body.phoneNumber,
    operatorName: 'Vela Mobile',
    currency: 'EUR',
    offers: [
      {
        id: 'credit-1000',
        priceMinor: 1000,
        receiveAmountMinor: 1600,
        receiveCurrency: 'JPY',
        receiveExponent: 0,
      },
    ],
  }));

  server.on('get', '/fx/destination', () => ({
    country: 'US',
    accountFormat: 'routing_number',
    defaultCurrency: 'USD',
    currencies: ['EUR', 'JPY', 'USD'],
  }));
  server.on('get', '/fx/quote', () => ({
    id: `quote-${++quoteCount}`,
    amountMinor: 10000,
    sendCurrency: 'EUR',
    feeMinor: 200,
    rate: '1.08',
    receiveAmountMinor: 10584,
    receiveCurrency: 'USD',
    receiveExponent: 2,
    createdAt: new Date(server.clock.now()).toISOString(),
    expiresAt: new Date(server.clock.now() + 60_000).toISOString(),
  }));

  server.on('post', '/transfers/drafts', () => {
    transfer = buildTransfer();
    return transfer;
  });
  server.on('post', '/transfers', () => {
    transfer = { ...transfer, status: 'completed', completedAt: CREATED_AT };
    return transfer;
  });
  server.on('get', '/transfers/{id}', () => transfer);
}
