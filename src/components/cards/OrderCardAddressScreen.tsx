import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../api/types';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormat } from '../../hooks/useFormat';
import type { ScreenProps } from '../../navigation/types';
import { Button, FormTextField, OfflineBanner, Screen } from '../common';

const MAX_LINE_LENGTH = 100;
const MAX_POSTAL_CODE_LENGTH = 12;

type Address = Schema<'HomeAddress'>;

export function OrderCardAddressScreen({
  navigation,
}: ScreenProps<'OrderCardAddress'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { user } = useCurrentUser();

  function validateOptional(value = '', max = MAX_LINE_LENGTH) {
    return value.trim().length > max
      ? t('common.validation.tooLong', { max })
      : undefined;
  }

  function validateRequired(value = '', max = MAX_LINE_LENGTH) {
    return value.trim()
      ? validateOptional(value, max)
      : t('common.validation.required');
  }

  function validateAddress(values: Partial<Address>) {
    return {
      line1: validateRequired(values.line1),
      line2: validateOptional(values.line2),
      postalCode: validateRequired(values.postalCode, MAX_POSTAL_CODE_LENGTH),
      city: validateRequired(values.city),
    };
  }

  function submitAddress({ line1, line2, postalCode, city }: Address) {
    navigation.navigate('OrderCardReview', {
      address: {
        line1: line1.trim(),
        line2: line2?.trim() || undefined,
        postalCode: postalCode.trim(),
        city: city.trim(),
      },
    });
  }

  return (
    <Form<Address>
      initialValues={user?.address}
      keepDirtyOnReinitialize
      validate={validateAddress}
      onSubmit={submitAddress}
      subscription={{}}
    >
      {({ handleSubmit }) => (
        <Screen
          title={t('cards.names.physical')}
          heading={t('cards.order.addressHeading')}
          description={
            user &&
            t('cards.order.addressDescription', {
              country: format.country(user.residenceCountry),
            })
          }
          footer={
            <Button
              label={t('common.continue')}
              onPress={() => handleSubmit()}
            />
          }
        >
          <OfflineBanner />
          <FormTextField
            name="line1"
            label={t('cards.order.line1')}
            autoComplete="address-line1"
            autoCapitalize="words"
          />
          <FormTextField
            name="line2"
            label={t('cards.order.line2')}
            autoComplete="address-line2"
            autoCapitalize="words"
          />
          <FormTextField
            name="postalCode"
            label={t('cards.order.postalCode')}
            autoComplete="postal-code"
            autoCapitalize="characters"
          />
          <FormTextField
            name="city"
            label={t('cards.order.city')}
            textContentType="addressCity"
            autoCapitalize="words"
            returnKeyType="done"
            onSubmitEditing={() => handleSubmit()}
          />
        </Screen>
      )}
    </Form>
  );
}
