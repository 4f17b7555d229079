import type { Schema } from '../../api/types';
import type { ScreenMap } from '../../navigation/types';
import { AddBeneficiaryScreen } from './AddBeneficiaryScreen';
import { BankRecipientsScreen } from './BankRecipientsScreen';
import { MemberSearchScreen } from './MemberSearchScreen';
import { PhoneNumberScreen } from './PhoneNumberScreen';
import { PhoneOffersScreen } from './PhoneOffersScreen';
import { SendHubScreen } from './SendHubScreen';
import { TransferAmountScreen } from './TransferAmountScreen';
import { TransferResultScreen } from './TransferResultScreen';
import { TransferReviewScreen } from './TransferReviewScreen';
import { WorldDestinationScreen } from './WorldDestinationScreen';
import { WorldQuoteScreen } from './WorldQuoteScreen';

/** The values of an earlier transfer that a new one starts from. */
export interface TransferPrefill {
  amountMinor?: number;
  note?: string;
}

export type TransfersRouteParams = {
  SendHub: undefined;
  MemberSearch: undefined;
  BankRecipients: undefined;
  /** Without a destination, the recipient is for a Bank transfer. */
  AddBeneficiary:
    { destination: Schema<'Destination'>; receiveCurrency: string } | undefined;
  TransferAmount: { payee: Schema<'Payee'>; prefill?: TransferPrefill };
  PhoneNumber: undefined;
  PhoneOffers: { phoneNumber: string; prefill?: TransferPrefill };
  WorldDestination: undefined;
  WorldQuote: {
    beneficiary: Schema<'Beneficiary'>;
    /** Defaults to the currency of the beneficiary's country. */
    receiveCurrency?: string;
    prefill?: TransferPrefill;
  };
  TransferReview: {
    draft: Schema<'Transfer'>;
    /** Creates a new draft when this one expires or its fee changes. */
    request: Schema<'TransferDraftRequest'>;
    nameCheckOutcome?: Schema<'NameCheck'>['outcome'];
  };
  /** `transfer` is still a draft when the reply to its submission was lost. */
  TransferResult: { transfer: Schema<'Transfer'> };
};

export const transfersScreens: ScreenMap = {
  SendHub: SendHubScreen,
  MemberSearch: MemberSearchScreen,
  BankRecipients: BankRecipientsScreen,
  AddBeneficiary: AddBeneficiaryScreen,
  TransferAmount: TransferAmountScreen,
  PhoneNumber: PhoneNumberScreen,
  PhoneOffers: PhoneOffersScreen,
  WorldDestination: WorldDestinationScreen,
  WorldQuote: WorldQuoteScreen,
  TransferReview: TransferReviewScreen,
  TransferResult: TransferResultScreen,
};
