import { useState } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../api/types';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSubmitErrors } from '../../hooks/useSubmitErrors';
import type { ScreenProps } from '../../navigation/types';
import { OfflineBanner, Screen, useToast } from '../common';
import { ADDRESS_FIELD_NAMES, AddressFields, SubmitButton } from '../forms';

export function ChangeAddressScreen({
  navigation,
}: ScreenProps<'ChangeAddress'>) {
  const { t } = useTranslation();
  const { user } = useCurrentUser();
  const { sendConfirmed } = useConfirmation();
  const buildSubmitErrors = useSubmitErrors();
  const showToast = useToast();
  // A refetch of the user must not reset what the member has typed.
  const [initialAddress] = useState(user?.address);

  async function saveAddress(address: Schema<'HomeAddress'>) {
    try {
      const outcome = await sendConfirmed({
        request: { method: 'PUT', path: '/me/address', body: address },
        reason: t('profile.address.reason'),
        invalidates: ['User'],
      });
      if (outcome.status === 'sent') {
        showToast(t('profile.address.changed'));
        navigation.goBack();
      }
      return undefined;
    } catch (error) {
      return buildSubmitErrors(error, ADDRESS_FIELD_NAMES);
    }
  }

  return (
    <Form
      initialValues={initialAddress}
      onSubmit={saveAddress}
      subscription={{}}
    >
      {() => (
        <Screen
          heading={t('profile.address.heading')}
          description={t('profile.address.description')}
          footer={<SubmitButton label={t('common.save')} />}
        >
          <OfflineBanner />
          <AddressFields />
        </Screen>
      )}
    </Form>
  );
}
