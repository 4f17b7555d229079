import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../../hooks/useConfirmation';
import { useServices } from '../../../services';
import { useAppDispatch } from '../../../store/hooks';
import { updateSecurityPrefs } from '../../../store/lockThunks';

const KEY_PATH = '/confirmation-keys/biometric';

/** Registers or removes the biometric key, with a confirmation. */
export function useBiometricSwitch() {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const dispatch = useAppDispatch();
  const { sendConfirmed } = useConfirmation();
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<unknown>();

  async function enableBiometrics() {
    const biometricPublicKey = await biometrics.createKey();
    const { status } = await sendConfirmed({
      request: { method: 'PUT', path: KEY_PATH, body: { biometricPublicKey } },
      reason: t('lock.settings.enableBiometricsReason'),
    });
    if (status === 'sent') {
      await dispatch(updateSecurityPrefs({ biometricsOn: true }));
    }
  }

  async function disableBiometrics() {
    await sendConfirmed({
      request: { method: 'DELETE', path: KEY_PATH },
      reason: t('lock.settings.disableBiometricsReason'),
      // The device stops first, so a lost reply cannot leave it signing with a removed key.
      async beforeSend() {
        await dispatch(updateSecurityPrefs({ biometricsOn: false }));
        await biometrics.deleteKey();
      },
    });
  }

  async function switchBiometrics(isOn: boolean) {
    setIsBusy(true);
    setError(undefined);
    await (isOn ? enableBiometrics() : disableBiometrics()).catch(setError);
    setIsBusy(false);
  }

  return { switchBiometrics, isBusy, error };
}
