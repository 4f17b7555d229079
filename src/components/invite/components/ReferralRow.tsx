import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import type { ColorName } from '../../../theme';
import { Avatar, IconBadge, ListRow, Pill } from '../../common';

interface ReferralRowProps {
  referral: Schema<'Referral'>;
}

const STATUS_COLORS: Record<Schema<'Referral'>['status'], ColorName> = {
  signed_up: 'warning',
  qualified: 'accent',
  rewarded: 'positive',
  void: 'textMuted',
};

export function ReferralRow({ referral }: ReferralRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const isNarrow = useIsNarrow();
  const { inviteeName, status, monthsEarned, createdAt, rewardedAt } = referral;
  const avatar = inviteeName ? (
    <Avatar name={inviteeName} />
  ) : (
    <IconBadge icon={UserRound} color="textMuted" />
  );
  return (
    <ListRow
      leading={isNarrow ? undefined : avatar}
      title={inviteeName ?? t('invite.unnamedFriend')}
      subtitle={t(rewardedAt ? 'invite.joinedOn' : 'invite.signedUpOn', {
        date: format.shortDate(rewardedAt ?? createdAt),
      })}
      trailing={
        <Pill
          label={t(`invite.statuses.${status}`, { months: monthsEarned })}
          color={STATUS_COLORS[status]}
        />
      }
    />
  );
}
