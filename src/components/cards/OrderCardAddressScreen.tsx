import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../api/types';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormat } from '../../hooks/useFormat';
import type { ScreenProps } from '../../navigation/types';
import { Button, OfflineBanner, Screen } from '../common';
import { AddressFields } from '../forms';

export function OrderCardAddressScreen({
  navigation,
}: ScreenProps<'OrderCardAddress'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { user } = useCurrentUser();

  return (
    <Form<Schema<'HomeAddress'>>
      initialValues={user?.address}
      keepDirtyOnReinitialize
      onSubmit={(address) =>
        navigation.navigate('OrderCardReview', { address })
      }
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
            <Button label={t('common.continue')} onPress={handleSubmit} />
          }
        >
          <OfflineBanner />
          <AddressFields />
        </Screen>
      )}
    </Form>
  );
}
