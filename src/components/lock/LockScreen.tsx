import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { useBackHandler } from '../../hooks/useBackHandler';
import { useAppDispatch } from '../../store/hooks';
import { appUnlocked } from '../../store/lockSlice';
import { OverlayProvider } from '../common';
import { CodeCheck } from './components/CodeCheck';
import { useBiometricUnlock } from './hooks/useBiometricUnlock';
import { useEnabledBiometrics } from './hooks/useEnabledBiometrics';

export function LockScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const biometrics = useEnabledBiometrics();
  const unlockWithBiometrics = useBiometricUnlock();
  // The back button must not reach the navigator under the lock.
  useBackHandler(() => BackHandler.exitApp());

  const biometricKey = biometrics
    ? {
        label: t(`lock.unlockWith.${biometrics.type}`),
        icon: biometrics.icon,
        onPress: unlockWithBiometrics,
      }
    : undefined;

  return (
    <OverlayProvider>
      <CodeCheck
        title={t('lock.enterCode')}
        leading="none"
        leftKey={biometricKey}
        onVerified={() => dispatch(appUnlocked())}
      />
    </OverlayProvider>
  );
}
