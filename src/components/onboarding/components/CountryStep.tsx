import { useTranslation } from 'react-i18next';

import { Button, CountryField, Screen } from '../../common';
import { isEligibleCountry } from '../eligibility';

interface CountryStepProps {
  /** Empty until the user chooses. */
  country: string;
  onChange(country: string): void;
  onContinue(): void;
}

export function CountryStep({
  country,
  onChange,
  onContinue,
}: CountryStepProps) {
  const { t } = useTranslation();
  const isEligible = isEligibleCountry(country);
  const isBlocked = country !== '' && !isEligible;
  const accountHint =
    country === 'GB'
      ? t('onboarding.country.gbpHint')
      : t('onboarding.country.eurHint');

  return (
    <Screen
      progress={0.2}
      heading={t('onboarding.country.heading')}
      description={t('onboarding.country.description')}
      footer={
        <Button
          label={t('common.continue')}
          disabled={!isEligible}
          onPress={onContinue}
        />
      }
    >
      <CountryField
        label={t('onboarding.country.label')}
        value={country || undefined}
        onChange={onChange}
        hint={isEligible ? accountHint : undefined}
        error={isBlocked ? t('errors.country_not_eligible') : undefined}
      />
    </Screen>
  );
}
