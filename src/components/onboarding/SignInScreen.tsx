import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Form } from 'react-final-form';

import type { Schema } from '../../api/types';
import { useApiClient } from '../../hooks/useApiClient';
import { useDeviceIdentity } from '../../hooks/useDeviceIdentity';
import { useSubmitErrors } from '../../hooks/useSubmitErrors';
import { CredentialsStep } from './components/CredentialsStep';
import { OtpScreen } from './components/OtpScreen';
import { useCompleteSignIn } from './hooks/useCompleteSignIn';

interface SignInValues {
  email: string;
  password: string;
}

export function SignInScreen() {
  const client = useApiClient();
  const getDeviceIdentity = useDeviceIdentity();
  const buildSubmitErrors = useSubmitErrors();
  const completeSignIn = useCompleteSignIn();
  const [verification, setVerification] = useState<Schema<'Verification'>>();

  const restart = () => setVerification(undefined);
  usePreventRemove(verification !== undefined, restart);

  async function signIn({ email, password }: SignInValues) {
    try {
      const body: Schema<'SignInRequest'> = {
        ...(await getDeviceIdentity()),
        email: email.trim(),
        password,
      };
      setVerification(
        await client.send({ method: 'POST', path: '/signin', body })
      );
      return undefined;
    } catch (error) {
      return buildSubmitErrors(error, ['email', 'password']);
    }
  }

  return (
    <Form onSubmit={signIn} subscription={{}}>
      {() =>
        verification ? (
          <OtpScreen
            verification={verification}
            onComplete={completeSignIn}
            onRestart={restart}
          />
        ) : (
          <CredentialsStep />
        )
      }
    </Form>
  );
}
