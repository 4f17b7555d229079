import { useEffect, useState } from 'react';
import { Form } from 'react-final-form';

import { convertToApiError } from '../../api/errors';
import type { Schema } from '../../api/types';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSubmitErrors } from '../../hooks/useSubmitErrors';
import type { ScreenProps } from '../../navigation/types';
import { ADDRESS_FIELD_NAMES } from './components/AddressFields';
import { AddressStep } from './components/AddressStep';
import { DocumentStep } from './components/DocumentStep';
import { NameStep } from './components/NameStep';
import { PhotoStep } from './components/PhotoStep';
import { StepBackGuard } from './components/StepBackGuard';
import { getIssuingCountry } from './eligibility';
import {
  type IdentityDetails,
  useSubmitIdentityCheck,
} from './hooks/useSubmitIdentityCheck';
import { useTemporaryPhoto } from './hooks/useTemporaryPhoto';

/** The request fields of each step, which lead a server error back to its step. */
const STEP_FIELD_NAMES: readonly (readonly string[])[] = [
  ['firstName', 'lastName', 'dateOfBirth'],
  ADDRESS_FIELD_NAMES,
  ['documentCountry'],
  ['documentPhoto'],
  ['selfie'],
];
const TEXT_FIELD_NAMES = STEP_FIELD_NAMES.slice(0, 3).flat();
const LAST_STEP_INDEX = STEP_FIELD_NAMES.length - 1;

/** Another try starts from the details of the previous one. */
function buildInitialValues(user: Schema<'Me'>): Partial<IdentityDetails> {
  return {
    firstName: user.firstName,
    lastName: user.lastName,
    dateOfBirth: user.dateOfBirth,
    ...user.address,
    documentType: 'passport',
    documentCountry: getIssuingCountry(user.residenceCountry),
  };
}

function IdentityCheckSteps({ user }: { user: Schema<'Me'> }) {
  const submitIdentityCheck = useSubmitIdentityCheck();
  const buildSubmitErrors = useSubmitErrors();
  const [initialValues] = useState(() => buildInitialValues(user));
  const [stepIndex, setStepIndex] = useState(0);
  const [documentPhoto, setDocumentPhoto] = useTemporaryPhoto();
  const [selfie, setSelfie] = useTemporaryPhoto();
  const progress = (stepIndex + 1) / (STEP_FIELD_NAMES.length + 1);
  const { residenceCountry } = user;

  async function submitStep(details: IdentityDetails) {
    if (stepIndex < LAST_STEP_INDEX || !documentPhoto || !selfie) {
      setStepIndex(stepIndex + 1);
      return undefined;
    }
    try {
      await submitIdentityCheck(details, documentPhoto, selfie);
      return undefined;
    } catch (error) {
      const { field = 'selfie' } = convertToApiError(error);
      const index = STEP_FIELD_NAMES.findIndex((names) =>
        names.includes(field)
      );
      setStepIndex(index === -1 ? LAST_STEP_INDEX : index);
      return buildSubmitErrors(error, TEXT_FIELD_NAMES);
    }
  }

  const steps = [
    <NameStep key="name" progress={progress} />,
    <AddressStep
      key="address"
      progress={progress}
      residenceCountry={residenceCountry}
    />,
    <DocumentStep
      key="document"
      progress={progress}
      residenceCountry={residenceCountry}
    />,
    <PhotoStep
      key="documentPhoto"
      subject="documentPhoto"
      progress={progress}
      photo={documentPhoto}
      onChange={setDocumentPhoto}
    />,
    <PhotoStep
      key="selfie"
      subject="selfie"
      progress={progress}
      photo={selfie}
      onChange={setSelfie}
    />,
  ];

  // One form spans the steps. It validates only the fields of the mounted step.
  return (
    <Form onSubmit={submitStep} initialValues={initialValues} subscription={{}}>
      {() => (
        <>
          {steps[stepIndex]}
          <StepBackGuard
            stepIndex={stepIndex}
            onStepBack={() => setStepIndex(stepIndex - 1)}
          />
        </>
      )}
    </Form>
  );
}

export function IdentityCheckScreen({
  navigation,
}: ScreenProps<'IdentityCheck'>) {
  const { user } = useCurrentUser();
  const isSubmitted =
    user?.kycStatus === 'pending' || user?.kycStatus === 'approved';

  useEffect(() => {
    if (isSubmitted) {
      navigation.goBack();
    }
  }, [isSubmitted, navigation]);

  return user && !isSubmitted ? <IdentityCheckSteps user={user} /> : null;
}
