import { skipToken } from '@reduxjs/toolkit/query';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetDestinationQuery } from '../../api/endpoints/transfers';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScreenProps } from '../../navigation/types';
import { radii, sizes } from '../../theme';
import {
  Button,
  CountryField,
  ErrorState,
  OfflineBanner,
  Screen,
  SectionHeader,
  SelectField,
  Skeleton,
} from '../common';
import { BeneficiaryList } from './components/BeneficiaryList';
import { CountryShortcuts } from './components/CountryShortcuts';
import { useCurrencyOptions } from './hooks/useCurrencyOptions';

export function WorldDestinationScreen({
  navigation,
}: ScreenProps<'WorldDestination'>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [country, setCountry] = useState<string>();
  const [chosenCurrency, setChosenCurrency] = useState<string>();
  const {
    currentData: destination,
    error,
    isFetching,
    refetch,
  } = useGetDestinationQuery(country ?? skipToken);
  const currencyOptions = useCurrencyOptions(destination);
  const receiveCurrency = chosenCurrency ?? destination?.defaultCurrency;

  const selectCountry = (selectedCountry: string) => {
    setCountry(selectedCountry);
    setChosenCurrency(undefined);
  };

  return (
    <Screen
      title={t('transfers.world.title')}
      heading={t('transfers.world.heading')}
      description={t('transfers.world.description')}
      footer={
        <Button
          icon={Plus}
          label={t('transfers.beneficiaries.add')}
          disabled={!destination || isOffline}
          onPress={() => {
            if (destination && receiveCurrency) {
              navigation.navigate('AddBeneficiary', {
                destination,
                receiveCurrency,
              });
            }
          }}
        />
      }
    >
      <OfflineBanner />
      <CountryField
        label={t('transfers.fields.country')}
        value={country}
        onChange={selectCountry}
      />
      {!country && <CountryShortcuts onSelect={selectCountry} />}
      {destination && (
        <SelectField
          label={t('transfers.fields.currency')}
          options={currencyOptions}
          value={receiveCurrency}
          onChange={setChosenCurrency}
          searchable
        />
      )}
      {!destination && isFetching && (
        <Skeleton height={sizes.control} radius={radii.control} />
      )}
      {error && !isFetching ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <BeneficiaryList
          isListed={(beneficiary) =>
            country
              ? beneficiary.country === country
              : beneficiary.transferType === 'world'
          }
          onSelect={(beneficiary) =>
            navigation.navigate('WorldQuote', { beneficiary, receiveCurrency })
          }
          header={<SectionHeader title={t('transfers.beneficiaries.saved')} />}
        />
      )}
    </Screen>
  );
}
