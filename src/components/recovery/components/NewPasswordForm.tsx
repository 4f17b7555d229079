import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { useApiClient } from '../../../hooks/useApiClient';
import { useDeviceIdentity } from '../../../hooks/useDeviceIdentity';
import { useStartSession } from '../../../hooks/useStartSession';
import { useSubmitErrors } from '../../../hooks/useSubmitErrors';
import { Banner, OfflineBanner, Screen } from '../../common';
import { NewPasswordField, SubmitButton, useFieldChain } from '../../forms';

const FIELD_NAMES = ['newPassword'] as const;

function NewPasswordStep() {
  const { t } = useTranslation();
  const chainField = useFieldChain(FIELD_NAMES);

  return (
    <Screen
      leading="close"
      heading={t('recovery.password.newHeading')}
      description={t('recovery.password.newDescription')}
      footer={<SubmitButton label={t('recovery.password.submit')} />}
    >
      <OfflineBanner />
      <NewPasswordField {...chainField('newPassword')} />
      <Banner
        icon={ShieldCheck}
        title={t('recovery.password.restrictionTitle')}
        message={t('recovery.password.restrictionMessage')}
      />
    </Screen>
  );
}

/** The last step of a password reset. It ends with a new session. */
export function NewPasswordForm({ resetToken }: { resetToken: string }) {
  const client = useApiClient();
  const getDeviceIdentity = useDeviceIdentity();
  const startSession = useStartSession();
  const buildSubmitErrors = useSubmitErrors();

  async function resetPassword({ newPassword }: { newPassword: string }) {
    try {
      const body: Schema<'PasswordReset'> = {
        ...(await getDeviceIdentity()),
        resetToken,
        newPassword,
      };
      await startSession(
        await client.send({ method: 'PUT', path: '/recovery/password', body })
      );
      return undefined;
    } catch (error) {
      return buildSubmitErrors(error, FIELD_NAMES);
    }
  }

  return (
    <Form onSubmit={resetPassword} subscription={{}}>
      {() => <NewPasswordStep />}
    </Form>
  );
}
