import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../api/types';
import { useSubmitErrors } from '../../hooks/useSubmitErrors';
import { normalizePhone } from '../../utils/phone';
import { Sheet } from '../common';
import { EmailField, MobileField, SubmitButton } from '../forms';

interface DestinationValues {
  email: string;
  phone: string;
  phoneCountry?: string;
}

interface EditDestinationSheetProps {
  visible: boolean;
  channel: Schema<'Verification'>['channel'];
  country: string;
  onSubmit(destination: string): Promise<void>;
  onClose(): void;
}

export function EditDestinationSheet({
  visible,
  channel,
  country,
  onSubmit,
  onClose,
}: EditDestinationSheetProps) {
  const { t } = useTranslation();
  const buildSubmitErrors = useSubmitErrors();

  async function submitDestination(values: DestinationValues) {
    try {
      await onSubmit(
        channel === 'sms'
          ? normalizePhone(values.phone, values.phoneCountry ?? country)!
          : values.email.trim()
      );
      onClose();
      return undefined;
    } catch (error) {
      return buildSubmitErrors(error);
    }
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t(`onboarding.otp.edit.${channel}`)}
    >
      <Form onSubmit={submitDestination} subscription={{}}>
        {() => (
          <>
            {channel === 'sms' ? (
              <MobileField defaultCountry={country} />
            ) : (
              <EmailField />
            )}
            <SubmitButton label={t('onboarding.otp.sendCode')} />
          </>
        )}
      </Form>
    </Sheet>
  );
}
