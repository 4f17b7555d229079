import type { ColorName } from '../../theme';
import { getInitials } from '../../utils/text';
import { AppText } from './AppText';
import { Badge, BADGE_SIZE } from './IconBadge';

const AVATAR_COLORS = ['teal', 'violet', 'outgoing', 'accent', 'pink'] as const;
const HASH_MULTIPLIER = 29;

interface AvatarProps {
  name: string;
  size?: number;
  color?: ColorName;
}

/** Depends on the initials only, so "Léa B." and "Léa Bernard" look the same. */
function selectColor(initials: string): ColorName {
  const hash = Array.from(initials).reduce(
    (value, letter) => value * HASH_MULTIPLIER + letter.charCodeAt(0),
    0
  );
  return AVATAR_COLORS[hash % AVATAR_COLORS.length] ?? 'accent';
}

export function Avatar({ name, size = BADGE_SIZE, color }: AvatarProps) {
  const initials = getInitials(name);
  const avatarColor = color ?? selectColor(initials);
  return (
    <Badge color={avatarColor} size={size}>
      <AppText
        variant="bodyStrong"
        color={avatarColor}
        allowFontScaling={false}
        style={{
          fontSize: Math.round(size * 0.37),
          lineHeight: Math.round(size * 0.5),
        }}
      >
        {initials}
      </AppText>
    </Badge>
  );
}
