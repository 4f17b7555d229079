import BookUser from 'lucide-react-native/icons/book-user';
import FileUser from 'lucide-react-native/icons/file-user';
import IdCard from 'lucide-react-native/icons/id-card';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schema } from '../../../api/types';
import { FormCountryField, OptionRow, Panel, Screen } from '../../common';
import { SubmitButton } from '../../forms';
import { getIssuingCountry } from '../eligibility';

const DOCUMENT_OPTIONS = [
  { type: 'passport', icon: BookUser },
  { type: 'id_card', icon: IdCard },
  { type: 'residence_permit', icon: FileUser },
] as const;

interface DocumentStepProps {
  progress: number;
  residenceCountry: string;
}

export function DocumentStep({
  progress,
  residenceCountry,
}: DocumentStepProps) {
  const { t } = useTranslation();
  const { input } = useField<Schema<'DocumentType'>>('documentType');

  function validateCountry(country = '') {
    return getIssuingCountry(country) === getIssuingCountry(residenceCountry)
      ? undefined
      : t('errors.document_country_mismatch');
  }

  return (
    <Screen
      progress={progress}
      heading={t('onboarding.identity.document.heading')}
      description={t('onboarding.identity.document.description')}
      footer={<SubmitButton label={t('common.continue')} />}
    >
      <View
        role="radiogroup"
        aria-label={t('onboarding.identity.document.heading')}
      >
        <Panel>
          {DOCUMENT_OPTIONS.map(({ type, icon }) => (
            <OptionRow
              key={type}
              icon={icon}
              title={t(`onboarding.identity.document.types.${type}`)}
              selected={input.value === type}
              onPress={() => input.onChange(type)}
            />
          ))}
        </Panel>
      </View>
      <FormCountryField
        name="documentCountry"
        label={t('onboarding.fields.documentCountry')}
        validate={validateCountry}
      />
    </Screen>
  );
}
