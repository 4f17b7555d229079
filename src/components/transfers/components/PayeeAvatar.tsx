import type { Schema } from '../../../api/types';
import { Avatar, IconBadge } from '../../common';
import { TRANSFER_TYPE_STYLES } from '../transferTypes';

interface PayeeAvatarProps {
  payee: Schema<'Payee'>;
  size?: number;
}

export function PayeeAvatar({ payee, size }: PayeeAvatarProps) {
  return payee.type === 'phone' ? (
    <IconBadge {...TRANSFER_TYPE_STYLES.phone} size={size} />
  ) : (
    <Avatar name={payee.name} size={size} />
  );
}
