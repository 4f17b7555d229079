import type { Schema } from '../../api/types';
import type { ScreenMap, TabScreenMap } from '../../navigation/types';
import { ActivateCardScreen } from './ActivateCardScreen';
import { CardLimitScreen } from './CardLimitScreen';
import { CardsScreen } from './CardsScreen';
import { ChangeCardPinScreen } from './ChangeCardPinScreen';
import { OrderCardAddressScreen } from './OrderCardAddressScreen';
import { OrderCardReviewScreen } from './OrderCardReviewScreen';
import { ThreeDSecureScreen } from './ThreeDSecureScreen';

export type CardsRouteParams = {
  CardLimit: { cardId: string };
  OrderCardAddress: undefined;
  OrderCardReview: { address: Schema<'HomeAddress'> };
  ActivateCard: { cardId: string };
  ChangeCardPin: { cardId: string };
  ThreeDSecure: { challengeId: string };
};

export const cardsScreens: ScreenMap = {
  CardLimit: CardLimitScreen,
  OrderCardAddress: OrderCardAddressScreen,
  OrderCardReview: OrderCardReviewScreen,
  ActivateCard: ActivateCardScreen,
  ChangeCardPin: ChangeCardPinScreen,
  ThreeDSecure: ThreeDSecureScreen,
};

export const cardsTabScreens: TabScreenMap = { Cards: CardsScreen };
