import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../hooks/useFormat';
import { Screen } from '../../common';
import { AddressFields, SubmitButton } from '../../forms';

interface AddressStepProps {
  progress: number;
  residenceCountry: string;
}

export function AddressStep({ progress, residenceCountry }: AddressStepProps) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Screen
      progress={progress}
      heading={t('onboarding.identity.address.heading')}
      description={t('onboarding.identity.address.description', {
        country: format.country(residenceCountry),
      })}
      footer={<SubmitButton label={t('common.continue')} />}
    >
      <AddressFields />
    </Screen>
  );
}
