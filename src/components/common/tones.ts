import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { HapticEffect } from '../../services';
import type { ColorName } from '../../theme';
import type { IconComponent } from './Icon';

export type Tone = 'info' | 'success' | 'warning' | 'danger';

export const TONE_STYLES: Record<
  Tone,
  { color: ColorName; icon: IconComponent; haptic?: HapticEffect }
> = {
  info: { color: 'accent', icon: Info },
  success: { color: 'positive', icon: CircleCheck, haptic: 'success' },
  warning: { color: 'warning', icon: TriangleAlert },
  danger: { color: 'danger', icon: CircleAlert, haptic: 'error' },
};
