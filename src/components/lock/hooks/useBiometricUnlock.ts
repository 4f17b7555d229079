import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStatus } from '../../../hooks/useAppStatus';
import { useAppDispatch } from '../../../store/hooks';
import { appUnlocked } from '../../../store/lockSlice';
import { signWithBiometrics } from '../../../store/lockThunks';
import { createUuid } from '../../../utils/createUuid';

/** Shows the biometric prompt once per visit to the foreground, and returns a function that shows it again. */
export function useBiometricUnlock(): () => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const appStatus = useAppStatus();
  const hasPromptedRef = useRef(false);

  const unlockWithBiometrics = useCallback(async () => {
    // A signature needs the hardware key, which a plain prompt does not prove.
    const signature = await dispatch(
      signWithBiometrics(createUuid(), {
        title: t('lock.unlockPrompt'),
        cancelLabel: t('lock.useCode'),
      })
    );
    if (signature !== null) {
      dispatch(appUnlocked());
    }
  }, [dispatch, t]);

  // The prompt itself makes the app inactive and then active, which must not show it again.
  useEffect(() => {
    if (appStatus === 'background') {
      hasPromptedRef.current = false;
    } else if (appStatus === 'active' && !hasPromptedRef.current) {
      hasPromptedRef.current = true;
      unlockWithBiometrics();
    }
  }, [appStatus, unlockWithBiometrics]);

  return unlockWithBiometrics;
}
