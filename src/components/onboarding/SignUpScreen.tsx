import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Form } from 'react-final-form';

import type { Schema } from '../../api/types';
import { useApiClient } from '../../hooks/useApiClient';
import { useDeviceIdentity } from '../../hooks/useDeviceIdentity';
import { useLanguage } from '../../hooks/useLanguage';
import { useSubmitErrors } from '../../hooks/useSubmitErrors';
import type { ScreenProps } from '../../navigation/types';
import { normalizePhone } from '../../utils/phone';
import { OtpScreen } from '../verification';
import { CountryStep } from './components/CountryStep';
import {
  SignUpDetailsStep,
  type SignUpValues,
} from './components/SignUpDetailsStep';
import { useCompleteSignIn } from './hooks/useCompleteSignIn';

const FIELD_NAMES = ['email', 'phone', 'password', 'referralCode'];

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const client = useApiClient();
  const language = useLanguage();
  const getDeviceIdentity = useDeviceIdentity();
  const buildSubmitErrors = useSubmitErrors();
  const completeSignIn = useCompleteSignIn();
  const [step, setStep] = useState<'country' | 'details'>('country');
  const [country, setCountry] = useState('');
  const [verification, setVerification] = useState<Schema<'Verification'>>();

  usePreventRemove(step === 'details', () =>
    verification ? setVerification(undefined) : setStep('country')
  );

  async function signUp(values: SignUpValues) {
    try {
      const body: Schema<'SignUpRequest'> = {
        ...(await getDeviceIdentity()),
        residenceCountry: country,
        email: values.email.trim(),
        phone: normalizePhone(values.phone, values.phoneCountry ?? country)!,
        password: values.password,
        referralCode: values.referralCode?.trim() || undefined,
        language,
      };
      setVerification(
        await client.send({ method: 'POST', path: '/signup', body })
      );
      return undefined;
    } catch (error) {
      return buildSubmitErrors(error, FIELD_NAMES);
    }
  }

  function renderStep() {
    if (verification) {
      return (
        <OtpScreen
          verification={verification}
          signUp={{ country, onSignIn: () => navigation.navigate('SignIn') }}
          onComplete={completeSignIn}
          onRestart={() => setVerification(undefined)}
        />
      );
    }
    return step === 'details' ? (
      <SignUpDetailsStep country={country} />
    ) : (
      <CountryStep
        country={country}
        onChange={setCountry}
        onContinue={() => setStep('details')}
      />
    );
  }

  // One form spans the steps, so going back keeps what was typed.
  return <Form onSubmit={signUp} subscription={{}} render={renderStep} />;
}
