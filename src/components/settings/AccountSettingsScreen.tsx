import Bell from 'lucide-react-native/icons/bell';
import CircleX from 'lucide-react-native/icons/circle-x';
import Download from 'lucide-react-native/icons/download';
import Eraser from 'lucide-react-native/icons/eraser';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import Gift from 'lucide-react-native/icons/gift';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { useHome } from '../../hooks/useHome';
import type { TabScreenProps } from '../../navigation/types';
import { useServices } from '../../services';
import {
  AppText,
  Avatar,
  ListRow,
  OfflineBanner,
  Panel,
  Screen,
} from '../common';
import { LanguageRow } from './components/LanguageRow';
import { SettingsGroup, SettingsRow } from './components/SettingsGroup';
import { SignOutButton } from './components/SignOutButton';

export function AccountSettingsScreen({
  navigation: { navigate },
}: TabScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  const { home } = useHome();
  const holderName = home?.account.holderName ?? t('common.appName');

  return (
    <Screen largeTitle={t('settings.title')}>
      <OfflineBanner />
      <Panel>
        <ListRow
          leading={<Avatar name={holderName} size={52} color="accent" />}
          title={holderName}
          subtitle={t('settings.rows.personalDetails')}
          onPress={() => navigate('PersonalDetails')}
        />
      </Panel>
      <Panel>
        <SettingsRow
          name="plan"
          icon={Sparkles}
          color="premium"
          value={home && t(`settings.plans.${home.usage.plan}`)}
          onPress={() => navigate('Plan')}
        />
        <SettingsRow
          name="invite"
          icon={Gift}
          color="premium"
          onPress={() => navigate('Invite')}
        />
      </Panel>
      <SettingsGroup name="account">
        <SettingsRow
          name="accountDetails"
          icon={Landmark}
          onPress={() => navigate('TopUp', { method: 'bank' })}
        />
        <SettingsRow
          name="statements"
          icon={FileText}
          onPress={() => navigate('Statements')}
        />
        <SettingsRow
          name="feesAndLimits"
          icon={Gauge}
          onPress={() => navigate('FeesAndLimits')}
        />
      </SettingsGroup>
      <SettingsGroup name="security">
        <SettingsRow
          name="appLock"
          icon={Lock}
          color="positive"
          onPress={() => navigate('SecuritySettings')}
        />
        <SettingsRow
          name="password"
          icon={KeyRound}
          color="positive"
          onPress={() => navigate('ChangePassword')}
        />
        <SettingsRow
          name="devices"
          icon={Smartphone}
          color="positive"
          onPress={() => navigate('Devices')}
        />
      </SettingsGroup>
      <SettingsGroup name="preferences">
        <SettingsRow
          name="notifications"
          icon={Bell}
          color="violet"
          onPress={() => navigate('NotificationSettings')}
        />
        <LanguageRow />
      </SettingsGroup>
      <SettingsGroup name="support">
        <SettingsRow
          name="help"
          icon={LifeBuoy}
          color="teal"
          onPress={() => navigate('Help')}
        />
        <SettingsRow
          name="protection"
          icon={ShieldCheck}
          color="teal"
          onPress={() => navigate('MoneyProtection')}
        />
      </SettingsGroup>
      <SettingsGroup name="data">
        <SettingsRow
          name="exportData"
          icon={Download}
          color="textMuted"
          onPress={() => navigate('ExportData')}
        />
        <SettingsRow
          name="requestDeletion"
          icon={Eraser}
          color="textMuted"
          onPress={() => navigate('RequestDeletion')}
        />
        <SettingsRow
          name="closeAccount"
          icon={CircleX}
          destructive
          onPress={() => navigate('CloseAccount')}
        />
      </SettingsGroup>
      <SignOutButton />
      <AppText variant="secondary" color="textMuted" align="center">
        {t('settings.version', {
          version: deviceInfo.appVersion,
          build: deviceInfo.buildNumber,
        })}
      </AppText>
    </Screen>
  );
}
