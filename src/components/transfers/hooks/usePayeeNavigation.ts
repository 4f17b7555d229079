import { useNavigation } from '@react-navigation/native';

import type { Schema } from '../../../api/types';
import type { TransferPrefill } from '../routes';

/** Returns a function that starts a transfer to a known payee at its amount step. */
export function usePayeeNavigation() {
  const navigation = useNavigation();

  return (payee: Schema<'Payee'>, prefill?: TransferPrefill) => {
    const { type, beneficiary, phoneNumber, receiveCurrency } = payee;
    if (phoneNumber) {
      navigation.navigate('PhoneOffers', { phoneNumber, prefill });
    } else if (type === 'world' && beneficiary) {
      navigation.navigate('WorldQuote', {
        beneficiary,
        receiveCurrency,
        prefill,
      });
    } else {
      navigation.navigate('TransferAmount', { payee, prefill });
    }
  };
}
