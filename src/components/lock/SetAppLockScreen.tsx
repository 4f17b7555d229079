import { useState } from 'react';

import { useBiometryType } from '../../hooks/useBiometryType';
import { useServices } from '../../services';
import { createDeviceSecret } from '../../store/keyThunks';
import { ProspectMenu } from '../onboarding/components/ProspectMenu';
import { OtpScreen } from '../verification';
import { BiometricOffer } from './components/BiometricOffer';
import { NewCodeScreen } from './components/NewCodeScreen';
import { SavingCodeScreen } from './components/SavingCodeScreen';
import { useKeyRegistration } from './hooks/useKeyRegistration';

export function SetAppLockScreen() {
  const { random } = useServices();
  const biometryType = useBiometryType();
  const { registration, registerKeys, resumeRegistration, cancelRegistration } =
    useKeyRegistration();
  const [deviceSecret] = useState(() => createDeviceSecret(random));
  const [codeAwaitingOffer, setCodeAwaitingOffer] = useState<string>();

  function saveCode(code: string, biometricPublicKey?: string) {
    setCodeAwaitingOffer(undefined);
    registerKeys({ code, deviceSecret, biometricPublicKey });
  }

  if (registration?.status === 'verifying') {
    return (
      <OtpScreen
        verification={registration.verification}
        onComplete={({ enrollmentToken }) =>
          resumeRegistration(registration.keys, enrollmentToken)
        }
        onRestart={cancelRegistration}
      />
    );
  }
  if (registration) {
    return (
      <SavingCodeScreen
        leading="none"
        headerRight={<ProspectMenu />}
        error={
          registration.status === 'failed' ? registration.error : undefined
        }
        onRetry={() => registerKeys(registration.keys)}
      />
    );
  }
  if (biometryType && codeAwaitingOffer) {
    return (
      <BiometricOffer
        biometryType={biometryType}
        onAnswer={(publicKey) => saveCode(codeAwaitingOffer, publicKey)}
      />
    );
  }
  return (
    <NewCodeScreen
      leading="none"
      headerRight={<ProspectMenu />}
      onChosen={biometryType ? setCodeAwaitingOffer : saveCode}
    />
  );
}
