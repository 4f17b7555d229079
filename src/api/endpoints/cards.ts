import { api } from '../api';
import type { Schema } from '../types';

// Calls that need a confirmation or carry card data go through `useConfirmation`, outside Redux.
const cardsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listCards: build.query<Schema<'CardList'>, void>({
      query: () => ({ path: '/cards' }),
      providesTags: ['Card'],
    }),
    freezeCard: build.mutation<Schema<'Card'>, string>({
      query: (cardId) => ({ method: 'POST', path: `/cards/${cardId}/freeze` }),
      invalidatesTags: ['Card'],
    }),
    /** Lowers the limit or turns a switch off. */
    restrictCard: build.mutation<
      Schema<'Card'>,
      { cardId: string; change: Schema<'CardControlsChange'> }
    >({
      query: ({ cardId, change }) => ({
        method: 'PATCH',
        path: `/cards/${cardId}`,
        body: change,
      }),
      invalidatesTags: ['Card'],
    }),
    reportCardLost: build.mutation<Schema<'Card'>, string>({
      query: (cardId) => ({ method: 'POST', path: `/cards/${cardId}/loss` }),
      invalidatesTags: ['Card'],
    }),
    getCardPayment: build.query<Schema<'CardPayment'>, string>({
      query: (transactionId) => ({
        path: `/transactions/${transactionId}/card-payment`,
      }),
      providesTags: ['Card', 'Transaction'],
    }),
    listPendingChallenges: build.query<Schema<'ChallengeList'>, void>({
      query: () => ({ path: '/3ds' }),
      providesTags: ['Challenge'],
    }),
    getChallenge: build.query<Schema<'Challenge'>, string>({
      query: (challengeId) => ({ path: `/3ds/${challengeId}` }),
      providesTags: ['Challenge', 'Card'],
    }),
    declineChallenge: build.mutation<Schema<'Challenge'>, string>({
      query: (challengeId) => ({
        method: 'POST',
        path: `/3ds/${challengeId}/decision`,
        body: { decision: 'decline' },
      }),
      invalidatesTags: ['Challenge', 'Account', 'Transaction'],
    }),
  }),
});

export const {
  useListCardsQuery,
  useFreezeCardMutation,
  useRestrictCardMutation,
  useReportCardLostMutation,
  useGetCardPaymentQuery,
  useListPendingChallengesQuery,
  useGetChallengeQuery,
  useDeclineChallengeMutation,
} = cardsApi;

/** Shows a card that the server has just returned, before the list is fetched again. */
export function updateCachedCard(card: Schema<'Card'>) {
  return cardsApi.util.updateQueryData('listCards', undefined, (cardList) => {
    cardList.cards = cardList.cards.map((cached) =>
      cached.type === card.type ? card : cached
    );
  });
}

// Unlike a hook's `refetch`, these stay safe to dispatch after the screen has closed.
const REFRESH_OPTIONS = { subscribe: false, forceRefetch: true };

export function refreshCards() {
  return cardsApi.endpoints.listCards.initiate(undefined, REFRESH_OPTIONS);
}

export function refreshChallenge(challengeId: string) {
  return cardsApi.endpoints.getChallenge.initiate(challengeId, REFRESH_OPTIONS);
}
