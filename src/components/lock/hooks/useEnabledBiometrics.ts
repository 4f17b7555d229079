import { useBiometryType } from '../../../hooks/useBiometryType';
import { useAppSelector } from '../../../store/hooks';
import { BIOMETRY_ICONS } from '../biometryIcons';

/** The sensor and its icon, when the member has turned biometrics on and the device still has an enrolment. */
export function useEnabledBiometrics() {
  const biometricsOn = useAppSelector(({ lock }) => lock.biometricsOn);
  const type = useBiometryType();
  return biometricsOn && type ? { type, icon: BIOMETRY_ICONS[type] } : null;
}
