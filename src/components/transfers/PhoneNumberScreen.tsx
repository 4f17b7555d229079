import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLazyListPhoneOffersQuery } from '../../api/endpoints/transfers';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScreenProps } from '../../navigation/types';
import { normalizePhone } from '../../utils/phone';
import {
  Button,
  CountryField,
  OfflineBanner,
  PhoneField,
  Screen,
} from '../common';

export function PhoneNumberScreen({ navigation }: ScreenProps<'PhoneNumber'>) {
  const { t } = useTranslation();
  const describeError = useErrorMessage();
  const isOffline = useIsOffline();
  const { user } = useCurrentUser();
  const [country, setCountry] = useState(user?.residenceCountry ?? 'FR');
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [listOffers, { isFetching }] = useLazyListPhoneOffersQuery();
  const canContinue = text.trim() !== '' && !isOffline;

  // The offers load here, so that a number without any is reported beside its field.
  const openOffers = async () => {
    const phoneNumber = normalizePhone(text, country);
    if (!phoneNumber) {
      setErrorMessage(t('errors.invalid_mobile_number'));
      return;
    }
    const { error } = await listOffers(phoneNumber);
    setErrorMessage(error && describeError(error));
    if (!error) {
      navigation.navigate('PhoneOffers', { phoneNumber });
    }
  };

  return (
    <Screen
      title={t('transfers.phone.title')}
      heading={t('transfers.phone.heading')}
      description={t('transfers.phone.description')}
      footer={
        <Button
          label={t('transfers.phone.seeOffers')}
          disabled={!canContinue}
          busy={isFetching}
          onPress={openOffers}
        />
      }
    >
      <OfflineBanner />
      <CountryField
        label={t('transfers.fields.country')}
        value={country}
        onChange={(selectedCountry) => {
          setCountry(selectedCountry);
          setErrorMessage(undefined);
        }}
      />
      <PhoneField
        label={t('transfers.rows.phoneNumber')}
        country={country}
        value={text}
        onChangeText={(changedText) => {
          setText(changedText);
          setErrorMessage(undefined);
        }}
        error={errorMessage}
        onSubmitEditing={canContinue ? openOffers : undefined}
        returnKeyType="done"
      />
    </Screen>
  );
}
