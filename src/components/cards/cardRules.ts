import type { Schema } from '../../api/types';

export type CardSwitch = 'onlineEnabled' | 'contactlessEnabled' | 'atmEnabled';

export type DisplayedStatus =
  Schema<'CardStatus'> | 'notOrdered' | 'activationLocked';

export function getDisplayedStatus(card?: Schema<'Card'>): DisplayedStatus {
  if (!card) {
    return 'notOrdered';
  }
  return card.delivery?.remainingActivationAttempts === 0
    ? 'activationLocked'
    : card.status;
}

/** Whether the card has been activated and has not ended. */
export function isCardInUse({ status }: Schema<'CardSummary'>): boolean {
  return status === 'active' || status === 'frozen';
}

/** Whether a physical card can be ordered, given the latest one. */
export function canOrderPhysicalCard(card?: Schema<'Card'>): boolean {
  return !card || card.status === 'lost' || card.status === 'expired';
}

export function findCardByType(
  cardList: Schema<'CardList'> | undefined,
  type: Schema<'CardType'>
): Schema<'Card'> | undefined {
  return cardList?.cards.find((card) => card.type === type);
}
