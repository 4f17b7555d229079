import Globe from 'lucide-react-native/icons/globe';
import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';

import type { Schema } from '../../api/types';
import type { ColorName } from '../../theme';
import { Avatar } from './Avatar';
import { CATEGORY_STYLES } from './categories';
import type { IconComponent } from './Icon';
import { IconBadge } from './IconBadge';

type Transaction = Schema<'Transaction'>;

const KIND_STYLES: Partial<
  Record<Transaction['kind'], { icon: IconComponent; color: ColorName }>
> = {
  topup: { icon: Plus, color: 'positive' },
  bank_in: { icon: Landmark, color: 'teal' },
  bank_out: { icon: Landmark, color: 'accent' },
  phone: { icon: Smartphone, color: 'violet' },
  world: { icon: Globe, color: 'outgoing' },
  plan: { icon: Sparkles, color: 'premium' },
};

interface TransactionIconProps {
  transaction: Transaction;
  size?: number;
}

/** A member's initials, the icon of the payment rail, or the icon of the category. */
export function TransactionIcon({
  transaction: { kind, category, counterparty },
  size,
}: TransactionIconProps) {
  if (kind === 'p2p_in' || kind === 'p2p_out') {
    return <Avatar name={counterparty} size={size} />;
  }
  return (
    <IconBadge
      {...(KIND_STYLES[kind] ?? CATEGORY_STYLES[category])}
      size={size}
    />
  );
}
