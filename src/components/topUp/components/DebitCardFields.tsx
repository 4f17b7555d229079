import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import { FormTextField } from '../../common';
import { useFieldChain } from '../../forms';
import {
  isCardNumberComplete,
  isCvvComplete,
  isExpiryComplete,
  maskCardNumber,
  maskCvv,
  maskExpiry,
} from '../debitCardInput';

export function DebitCardFields() {
  const { t } = useTranslation();
  const chainField = useFieldChain(['number', 'expiry', 'cvv']);
  return (
    <>
      <FormTextField
        {...chainField('number')}
        name="number"
        label={t('topUp.card.number')}
        icon={CreditCard}
        autoFocus
        autoComplete="cc-number"
        keyboardType="number-pad"
        transformText={maskCardNumber}
        validate={(text) =>
          isCardNumberComplete(text) ? undefined : t('topUp.card.errors.number')
        }
      />
      <View style={styles.row}>
        <View style={styles.column}>
          <FormTextField
            {...chainField('expiry')}
            name="expiry"
            label={t('topUp.card.expiry')}
            placeholder={t('topUp.card.expiryPlaceholder')}
            autoComplete="cc-exp"
            keyboardType="number-pad"
            transformText={maskExpiry}
            validate={(text) =>
              isExpiryComplete(text) ? undefined : t('topUp.card.errors.expiry')
            }
          />
        </View>
        <View style={styles.column}>
          <FormTextField
            {...chainField('cvv')}
            name="cvv"
            label={t('topUp.card.cvv')}
            placeholder={t('topUp.card.cvvPlaceholder')}
            autoComplete="cc-csc"
            keyboardType="number-pad"
            secureTextEntry
            transformText={maskCvv}
            validate={(text) =>
              isCvvComplete(text) ? undefined : t('topUp.card.errors.cvv')
            }
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
