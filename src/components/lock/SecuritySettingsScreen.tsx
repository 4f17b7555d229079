import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBiometryType } from '../../hooks/useBiometryType';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScreenProps } from '../../navigation/types';
import {
  AUTO_LOCK_OPTIONS_SEC,
  type AutoLockSec,
} from '../../security/lockPolicy';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateSecurityPrefs } from '../../store/lockThunks';
import {
  AppText,
  Banner,
  ListRow,
  OfflineBanner,
  OptionRow,
  Panel,
  Screen,
  SectionHeader,
  SwitchRow,
  useToast,
} from '../common';
import { BIOMETRY_ICONS } from './biometryIcons';
import { useBiometricSwitch } from './hooks/useBiometricSwitch';

function AutoLockOptions() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const describeError = useErrorMessage();
  const selectedSec = useAppSelector(({ lock }) => lock.autoLockSec);

  function selectOption(autoLockSec: AutoLockSec) {
    dispatch(updateSecurityPrefs({ autoLockSec })).catch((error) =>
      showToast(describeError(error), 'danger')
    );
  }

  return (
    <View role="radiogroup" aria-label={t('lock.settings.autoLock')}>
      <Panel>
        {AUTO_LOCK_OPTIONS_SEC.map((autoLockSec) => (
          <OptionRow
            key={autoLockSec}
            title={t(`lock.settings.autoLockOptions.${autoLockSec}s`)}
            selected={autoLockSec === selectedSec}
            onPress={() => selectOption(autoLockSec)}
          />
        ))}
      </Panel>
    </View>
  );
}

export function SecuritySettingsScreen({
  navigation,
}: ScreenProps<'SecuritySettings'>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const describeError = useErrorMessage();
  const biometryType = useBiometryType();
  const biometricsOn = useAppSelector(({ lock }) => lock.biometricsOn);
  const { switchBiometrics, isBusy, error } = useBiometricSwitch();

  return (
    <Screen title={t('lock.settings.title')}>
      <OfflineBanner />
      {error !== undefined && (
        <Banner tone="danger" message={describeError(error)} />
      )}
      <Panel>
        <ListRow
          icon={KeyRound}
          title={t('lock.settings.changeCode')}
          subtitle={t('lock.settings.changeCodeHint')}
          disabled={isOffline}
          onPress={() => navigation.navigate('ChangeCode')}
        />
        {biometryType && (
          <SwitchRow
            icon={BIOMETRY_ICONS[biometryType]}
            title={t(`lock.unlockWith.${biometryType}`)}
            subtitle={t('lock.settings.biometricsHint')}
            value={biometricsOn}
            disabled={isOffline || isBusy}
            onValueChange={switchBiometrics}
          />
        )}
      </Panel>
      <SectionHeader title={t('lock.settings.autoLock')} />
      <AutoLockOptions />
      <AppText variant="secondary" color="textMuted">
        {t('lock.settings.autoLockHint')}
      </AppText>
    </Screen>
  );
}
