import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { formatPhone } from '../../../utils/phone';
import { OfflineBanner, Screen } from '../../common';
import {
  EmailField,
  MobileField,
  SubmitButton,
  useFieldChain,
} from '../../forms';

interface ContactStepProps {
  contactType: 'email' | 'phone';
  user: Schema<'Me'>;
}

export function ContactStep({ contactType, user }: ContactStepProps) {
  const { t } = useTranslation();
  const chainField = useFieldChain([contactType]);
  const current =
    contactType === 'email' ? user.email : formatPhone(user.phone);

  return (
    <Screen
      heading={t(`profile.${contactType}.heading`)}
      description={t(`profile.${contactType}.description`, { current })}
      footer={<SubmitButton label={t('onboarding.otp.sendCode')} />}
    >
      <OfflineBanner />
      {contactType === 'email' ? (
        <EmailField {...chainField('email')} />
      ) : (
        <MobileField
          defaultCountry={user.residenceCountry}
          {...chainField('phone')}
        />
      )}
    </Screen>
  );
}
