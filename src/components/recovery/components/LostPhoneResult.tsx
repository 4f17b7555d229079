import CardSim from 'lucide-react-native/icons/card-sim';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { ListRow, Panel, ResultScreen } from '../../common';

export function LostPhoneResult() {
  const { t } = useTranslation();

  return (
    <ResultScreen
      status="success"
      icon={ShieldCheck}
      title={t('recovery.lostPhone.secured')}
      description={t('recovery.lostPhone.securedDetail')}
    >
      <Panel>
        <ListRow
          icon={CardSim}
          color="warning"
          title={t('recovery.lostPhone.blockSim')}
          subtitle={t('recovery.lostPhone.blockSimDetail')}
        />
        <ListRow
          icon={CreditCard}
          title={t('recovery.lostPhone.signIn')}
          subtitle={t('recovery.lostPhone.signInDetail')}
        />
      </Panel>
    </ResultScreen>
  );
}
