import { useEffect, useState } from 'react';
import { Form } from 'react-final-form';

import { convertToApiError } from '../../api/errors';
import type { Schema } from '../../api/types';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { ScreenProps } from '../../navigation/types';
import type { Photo } from '../../services';
import { ADDRESS_FIELD_NAMES } from '../forms';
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

/** Returns the step of `fieldName`, or the last step for an error of no field. */
function findStepIndex(fieldName: string): number {
  const index = STEP_FIELD_NAMES.findIndex((names) =>
    names.includes(fieldName)
  );
  return index === -1 ? LAST_STEP_INDEX : index;
}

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
  const describeError = useErrorMessage();
  const [initialValues] = useState(() => buildInitialValues(user));
  const [stepIndex, setStepIndex] = useState(0);
  const [uploadError, setUploadError] = useState<string>();
  const [documentPhoto, setDocumentPhoto] = useTemporaryPhoto();
  const [selfie, setSelfie] = useTemporaryPhoto();
  const progress = (stepIndex + 1) / (STEP_FIELD_NAMES.length + 1);
  const { residenceCountry } = user;

  async function submitStep(details: IdentityDetails) {
    setUploadError(undefined);
    if (stepIndex < LAST_STEP_INDEX || !documentPhoto || !selfie) {
      setStepIndex(stepIndex + 1);
      return undefined;
    }
    try {
      await submitIdentityCheck(details, documentPhoto, selfie);
      return undefined;
    } catch (error) {
      const { field = '' } = convertToApiError(error);
      setStepIndex(findStepIndex(field));
      if (TEXT_FIELD_NAMES.includes(field)) {
        return { [field]: describeError(error) };
      }
      setUploadError(describeError(error));
      return undefined;
    }
  }

  function returnToPreviousStep() {
    setUploadError(undefined);
    setStepIndex(stepIndex - 1);
  }

  function renderPhotoStep(
    subject: 'documentPhoto' | 'selfie',
    photo: Photo | undefined,
    setPhoto: (photo: Photo | undefined) => void
  ) {
    return (
      <PhotoStep
        key={subject}
        subject={subject}
        progress={progress}
        photo={photo}
        error={uploadError}
        onChange={(newPhoto) => {
          setUploadError(undefined);
          setPhoto(newPhoto);
        }}
      />
    );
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
    renderPhotoStep('documentPhoto', documentPhoto, setDocumentPhoto),
    renderPhotoStep('selfie', selfie, setSelfie),
  ];

  // One form spans the steps. It validates only the fields of the mounted step.
  return (
    <Form onSubmit={submitStep} initialValues={initialValues} subscription={{}}>
      {() => (
        <>
          {steps[stepIndex]}
          <StepBackGuard
            stepIndex={stepIndex}
            onStepBack={returnToPreviousStep}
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
