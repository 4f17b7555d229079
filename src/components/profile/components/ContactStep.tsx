import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { formatPhone } from '../../../utils/phone';
import { OfflineBanner, Screen } from '../../common';
import { EmailField } from '../../onboarding/components/EmailField';
import { MobileField } from '../../onboarding/components/MobileField';
import { SubmitButton } from '../../onboarding/components/SubmitButton';
import { useFieldChain } from '../../onboarding/hooks/useFieldChain';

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
