import Send from 'lucide-react-native/icons/send';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import { ListRow, Panel, SectionHeader } from '../../common';

interface InviteStepsProps {
  monthsPerReferral: number;
}

export function InviteSteps({ monthsPerReferral }: InviteStepsProps) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('invite.steps.title')} />
      <Panel>
        <ListRow
          icon={Send}
          title={t('invite.steps.share')}
          subtitle={t('invite.steps.shareHint')}
        />
        <ListRow
          icon={UserPlus}
          color="teal"
          title={t('invite.steps.signUp')}
          subtitle={t('invite.steps.signUpHint')}
        />
        <ListRow
          icon={Sparkles}
          color="premium"
          title={t('invite.steps.reward', { months: monthsPerReferral })}
          subtitle={t('invite.steps.rewardHint')}
        />
      </Panel>
    </>
  );
}
