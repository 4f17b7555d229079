import type { Schema } from '../../api/types';
import { useApiClient } from '../../hooks/useApiClient';
import { useDeviceIdentity } from '../../hooks/useDeviceIdentity';
import { VerifiedForm } from '../verification';
import { CredentialsStep } from './components/CredentialsStep';
import { useCompleteSignIn } from './hooks/useCompleteSignIn';

interface SignInValues {
  email: string;
  password: string;
}

export function SignInScreen() {
  const client = useApiClient();
  const getDeviceIdentity = useDeviceIdentity();
  const completeSignIn = useCompleteSignIn();

  async function startSignIn({ email, password }: SignInValues) {
    const body: Schema<'SignInRequest'> = {
      ...(await getDeviceIdentity()),
      email: email.trim(),
      password,
    };
    return client.send<Schema<'Verification'>>({
      method: 'POST',
      path: '/signin',
      body,
    });
  }

  return (
    <VerifiedForm
      fieldNames={['email', 'password']}
      onSubmit={startSignIn}
      onComplete={completeSignIn}
    >
      <CredentialsStep />
    </VerifiedForm>
  );
}
