import { useTranslation } from 'react-i18next';

import type { Schema } from '../../api/types';
import { useAccountCurrency } from '../../hooks/useAccountCurrency';
import { useFormat } from '../../hooks/useFormat';
import type { ScreenProps } from '../../navigation/types';
import { Button, OfflineBanner, Screen, useToast } from '../common';
import { BANK_LOCATIONS } from './accountFormats';
import { BeneficiaryForm } from './components/BeneficiaryForm';
import { createBankPayee } from './payees';

export function AddBeneficiaryScreen({
  navigation,
  route,
}: ScreenProps<'AddBeneficiary'>) {
  const { destination, receiveCurrency } = route.params ?? {};
  const { t } = useTranslation();
  const format = useFormat();
  const showToast = useToast();
  const currency = useAccountCurrency();

  // The saved account decides the transfer type, whichever flow the member started in.
  const openAmountStep = (beneficiary: Schema<'Beneficiary'>) => {
    const isConverted = destination && receiveCurrency !== currency;
    if (beneficiary.transferType === 'bank' && !isConverted) {
      const payee = createBankPayee(beneficiary, currency);
      navigation.replace('TransferAmount', { payee });
      return;
    }
    if (!destination) {
      showToast(t('errors.world_transfer_required'));
    }
    navigation.replace('WorldQuote', { beneficiary, receiveCurrency });
  };

  return (
    <BeneficiaryForm
      location={destination ?? BANK_LOCATIONS[currency]}
      onSaved={openAmountStep}
    >
      {({ fields, submitButton }) => (
        <Screen
          title={t('transfers.beneficiaries.newTitle')}
          heading={t('transfers.beneficiaries.newHeading')}
          description={
            destination
              ? t('transfers.world.accountLocation', {
                  country: format.country(destination.country),
                  currency: receiveCurrency,
                })
              : t(`transfers.hub.bank.${currency}`)
          }
          footer={submitButton}
        >
          <OfflineBanner />
          {fields}
          {!destination && (
            <Button
              variant="text"
              label={t('transfers.bank.useWorld')}
              onPress={() => navigation.replace('WorldDestination')}
            />
          )}
        </Screen>
      )}
    </BeneficiaryForm>
  );
}
