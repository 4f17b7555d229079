import type { ScreenMap, TabScreenMap } from '../../navigation/types';

export type CardsRouteParams = {
  ThreeDSecure: { challengeId: string };
};

export const cardsScreens: ScreenMap = {};

export const cardsTabScreens: TabScreenMap = {};
