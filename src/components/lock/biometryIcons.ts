import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';

import type { BiometryType } from '../../services';
import type { IconComponent } from '../common';

export const BIOMETRY_ICONS: Record<BiometryType, IconComponent> = {
  face: ScanFace,
  fingerprint: Fingerprint,
  generic: Fingerprint,
};
