import type { ReactNode } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import { useCreateBeneficiaryMutation } from '../../../api/endpoints/transfers';
import type { Schema } from '../../../api/types';
import { useSubmitErrors } from '../../../hooks/useSubmitErrors';
import { useValidators } from '../../../hooks/useValidators';
import { FormTextField } from '../../common';
import { SubmitButton, useFieldChain } from '../../forms';
import {
  ACCOUNT_FIELDS,
  type AccountField,
  type AccountLocation,
} from '../accountFormats';

interface BeneficiaryFormProps {
  location: AccountLocation;
  onSaved: (beneficiary: Schema<'Beneficiary'>) => void;
  /** Places the parts in a screen or a sheet. */
  children: (parts: {
    fields: ReactNode;
    submitButton: ReactNode;
  }) => ReactNode;
}

const NAME_MAX_LENGTH = 70;
const ACCOUNT_FIELD_MAX_LENGTH = 100;

function listFieldNames(accountFields: AccountField[]): string[] {
  return ['name', ...accountFields.map((field) => field.name)];
}

export function BeneficiaryForm({
  location: { accountFormat, country },
  onSaved,
  children,
}: BeneficiaryFormProps) {
  const { t } = useTranslation();
  const convertSubmitError = useSubmitErrors();
  const [createBeneficiary] = useCreateBeneficiaryMutation();
  const accountFields = ACCOUNT_FIELDS[accountFormat];

  const saveBeneficiary = async (values: Schema<'BeneficiaryRequest'>) => {
    const { data, error } = await createBeneficiary({ ...values, country });
    if (!data) {
      return convertSubmitError(error, listFieldNames(accountFields));
    }
    onSaved(data);
    return undefined;
  };

  return (
    <Form onSubmit={saveBeneficiary} subscription={{}}>
      {() =>
        children({
          fields: <BeneficiaryFields accountFields={accountFields} />,
          submitButton: (
            <SubmitButton label={t('transfers.beneficiaries.save')} />
          ),
        })
      }
    </Form>
  );
}

function BeneficiaryFields({
  accountFields,
}: {
  accountFields: AccountField[];
}) {
  const { t } = useTranslation();
  const { maxLength, requiredText } = useValidators();
  const getChainProps = useFieldChain(listFieldNames(accountFields));

  return (
    <>
      <FormTextField
        name="name"
        label={t('transfers.fields.name')}
        hint={t('transfers.fields.nameHint')}
        validate={requiredText(NAME_MAX_LENGTH)}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        {...getChainProps('name')}
      />
      {accountFields.map(({ name, label, isNumeric, isOptional }) => (
        <FormTextField
          key={name}
          name={name}
          label={t(`transfers.fields.${label}`)}
          validate={(isOptional ? maxLength : requiredText)(
            ACCOUNT_FIELD_MAX_LENGTH
          )}
          keyboardType={isNumeric ? 'number-pad' : 'ascii-capable'}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          {...getChainProps(name)}
        />
      ))}
    </>
  );
}
