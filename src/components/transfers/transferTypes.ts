import Globe from 'lucide-react-native/icons/globe';
import Landmark from 'lucide-react-native/icons/landmark';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';

import type { Schema } from '../../api/types';
import type { ColorName } from '../../theme';
import type { IconComponent } from '../common';

export const TRANSFER_TYPE_STYLES: Record<
  Schema<'TransferType'>,
  { icon: IconComponent; color: ColorName }
> = {
  member: { icon: Users, color: 'positive' },
  bank: { icon: Landmark, color: 'accent' },
  phone: { icon: Smartphone, color: 'violet' },
  world: { icon: Globe, color: 'outgoing' },
};
