import type { Schema } from '../../../src/api/types';
import { TestServerError } from '../errors';
import type { TestServer } from '../TestServer';
import { buildAccount } from './account';

export const TEST_CARD_DETAILS: Schema<'CardDetails'> = {
  number: '9012345678904821',
  expiry: '01/30',
  cvv: '618',
};
export const TEST_PHYSICAL_LAST4 = '7730';

export function buildCard(
  overrides: Partial<Schema<'Card'>> = {}
): Schema<'Card'> {
  return {
    id: '01943e5c-0000-7000-8000-0000000000d1',
    accountId: buildAccount().id,
    type: 'virtual',
    last4: '4821',
    expiry: '01/30',
    status: 'active',
    issuedAt: '2027-01-10',
    validUntil: '2030-01-10',
    limitMonthlyMinor: 150000,
    spentThisMonthMinor: 64240,
    onlineEnabled: true,
    atmEnabled: true,
    contactlessEnabled: true,
    ...overrides,
  };
}

export function buildPhysicalCard(
  status: Schema<'CardStatus'>
): Schema<'Card'> {
  const card = buildCard({
    id: '01943e5c-0000-7000-8000-0000000000d2',
    type: 'physical',
    last4: TEST_PHYSICAL_LAST4,
    status,
    spentThisMonthMinor: 0,
  });
  if (!['ordered', 'shipped', 'inactive'].includes(status)) {
    return card;
  }
  const delivery = {
    address: { line1: '12 rue Oberkampf', postalCode: '75011', city: 'Paris' },
    expectedBy: '2027-01-20',
    remainingActivationAttempts: 5,
  };
  return { ...card, last4: undefined, delivery };
}

export function buildChallenge(
  overrides: Partial<Schema<'Challenge'>> = {}
): Schema<'Challenge'> {
  const { id, type, status, last4 } = buildCard();
  return {
    id: '01943e5c-0000-7000-8000-0000000000e1',
    cardId: id,
    card: { id, type, status, last4 },
    merchant: 'Nordic Outdoor Store',
    amountMinor: 8999,
    currency: 'EUR',
    result: 'pending',
    createdAt: '2027-01-10T12:00:00Z',
    expiresAt: '2027-01-10T12:05:00Z',
    ...overrides,
  };
}

/** Serves the card routes from `initialCards`. */
export function serveCards(
  server: TestServer,
  initialCards: Schema<'Card'>[]
): void {
  const cardsByType = new Map(initialCards.map((card) => [card.type, card]));

  function findCard(cardId: string) {
    const card = [...cardsByType.values()].find(({ id }) => id === cardId);
    if (!card) {
      throw new TestServerError(404, 'not_found');
    }
    return card;
  }

  function storeCard(card: Schema<'Card'>) {
    cardsByType.set(card.type, card);
    return card;
  }

  function changeCard(cardId: string, changes: Partial<Schema<'Card'>>) {
    return storeCard({ ...findCard(cardId), ...changes });
  }

  server.on('get', '/cards', () => ({
    cards: [...cardsByType.values()],
    holderName: 'Camille Martin',
    currency: 'EUR',
    physicalCardFeeMinor: 1000,
    validityYears: 3,
    minimumLimitMinor: 100,
    maximumLimitMinor: 1500000,
    limitResetsAt: '2027-02-01T00:00:00Z',
  }));
  server.on('post', '/cards/physical', () =>
    storeCard(buildPhysicalCard('ordered'))
  );
  server.on('patch', '/cards/{id}', ({ params, body }) =>
    changeCard(params.id, body)
  );
  server.on('post', '/cards/{id}/reveal', () => TEST_CARD_DETAILS);
  server.on('put', '/cards/{id}/pin', () => {});
  server.on('post', '/cards/{id}/freeze', ({ params }) =>
    changeCard(params.id, { status: 'frozen' })
  );
  server.on('post', '/cards/{id}/unfreeze', ({ params }) =>
    changeCard(params.id, { status: 'active' })
  );
  server.on('post', '/cards/{id}/loss', ({ params }) =>
    changeCard(params.id, { status: 'lost', delivery: undefined })
  );
  server.on('post', '/cards/{id}/replacement', ({ params }) =>
    changeCard(params.id, {
      id: '01943e5c-0000-7000-8000-0000000000d3',
      last4: '5566',
      status: 'active',
    })
  );
  server.on('post', '/cards/{id}/activation', ({ params, body }) => {
    const { delivery } = findCard(params.id);
    if (!delivery) {
      throw new TestServerError(409, 'card_status_conflict');
    }
    if (body.last4 === TEST_PHYSICAL_LAST4) {
      return storeCard(buildPhysicalCard('active'));
    }
    const remainingActivationAttempts =
      delivery.remainingActivationAttempts - 1;
    changeCard(params.id, {
      delivery: { ...delivery, remainingActivationAttempts },
    });
    throw new TestServerError(422, 'card_digits_mismatch', { field: 'last4' });
  });
}

/** Serves the 3-D Secure routes from `initialChallenges`, which expire by the server's clock. */
export function serveChallenges(
  server: TestServer,
  initialChallenges: Schema<'Challenge'>[]
): void {
  const challengesById = new Map(
    initialChallenges.map((challenge) => [challenge.id, challenge])
  );

  function findChallenge(id: string): Schema<'Challenge'> {
    const challenge = challengesById.get(id);
    if (!challenge) {
      throw new TestServerError(404, 'not_found');
    }
    const isOverdue = server.clock.now() >= Date.parse(challenge.expiresAt);
    return challenge.result === 'pending' && isOverdue
      ? { ...challenge, result: 'expired', declineReason: 'challenge_expired' }
      : challenge;
  }

  server.on('get', '/3ds', () => ({
    items: [...challengesById.keys()]
      .map(findChallenge)
      .filter(({ result }) => result === 'pending'),
  }));
  server.on('get', '/3ds/{id}', ({ params }) => findChallenge(params.id));
  server.on('post', '/3ds/{id}/decision', ({ params, body }) => {
    const challenge = findChallenge(params.id);
    if (challenge.result === 'pending') {
      challengesById.set(
        challenge.id,
        body.decision === 'approve'
          ? { ...challenge, result: 'approved' }
          : {
              ...challenge,
              result: 'declined',
              declineReason: 'challenge_declined',
            }
      );
    }
    return findChallenge(params.id);
  });
}

export function addCardsRoutes(server: TestServer): void {
  serveCards(server, [buildCard()]);
  serveChallenges(server, []);
  server.on('get', '/transactions/{id}/card-payment', () => ({
    card: buildChallenge().card,
    channel: 'contactless',
    refundedMinor: 0,
  }));
}
