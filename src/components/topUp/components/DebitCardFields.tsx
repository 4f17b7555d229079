import CreditCard from 'lucide-react-native/icons/credit-card';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { spacing } from '../../../theme';
import { FormTextField } from '../../common';
import {
  isCardNumberComplete,
  isCvvComplete,
  isExpiryComplete,
  maskCardNumber,
  maskCvv,
  maskExpiry,
} from '../debitCardInput';

export function DebitCardFields({ onSubmit }: { onSubmit: () => void }) {
  const { t } = useTranslation();
  const expiryRef = useRef<TextInput>(null);
  const cvvRef = useRef<TextInput>(null);
  return (
    <>
      <FormTextField
        name="number"
        label={t('topUp.card.number')}
        icon={CreditCard}
        autoFocus
        autoComplete="cc-number"
        keyboardType="number-pad"
        returnKeyType="next"
        transformText={maskCardNumber}
        validate={(text) =>
          isCardNumberComplete(text) ? undefined : t('topUp.card.errors.number')
        }
        onSubmitEditing={() => expiryRef.current?.focus()}
      />
      <View style={styles.row}>
        <View style={styles.column}>
          <FormTextField
            ref={expiryRef}
            name="expiry"
            label={t('topUp.card.expiry')}
            placeholder={t('topUp.card.expiryPlaceholder')}
            autoComplete="cc-exp"
            keyboardType="number-pad"
            returnKeyType="next"
            transformText={maskExpiry}
            validate={(text) =>
              isExpiryComplete(text) ? undefined : t('topUp.card.errors.expiry')
            }
            onSubmitEditing={() => cvvRef.current?.focus()}
          />
        </View>
        <View style={styles.column}>
          <FormTextField
            ref={cvvRef}
            name="cvv"
            label={t('topUp.card.cvv')}
            placeholder={t('topUp.card.cvvPlaceholder')}
            autoComplete="cc-csc"
            keyboardType="number-pad"
            returnKeyType="done"
            secureTextEntry
            transformText={maskCvv}
            validate={(text) =>
              isCvvComplete(text) ? undefined : t('topUp.card.errors.cvv')
            }
            onSubmitEditing={onSubmit}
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
