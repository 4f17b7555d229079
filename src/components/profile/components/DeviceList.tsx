import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { ListRow, Panel, SectionHeader } from '../../common';
import { SignOutDeviceSheet } from './SignOutDeviceSheet';

export function DeviceList({ devices }: { devices: Schema<'Device'>[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOffline = useIsOffline();
  // The device stays selected while the sheet animates out.
  const [selectedDevice, setSelectedDevice] = useState<Schema<'Device'>>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const currentDevice = devices.find(({ isCurrent }) => isCurrent);
  const otherDevices = devices.filter(({ isCurrent }) => !isCurrent);

  function openSheet(device: Schema<'Device'>) {
    setSelectedDevice(device);
    setIsSheetVisible(true);
  }

  return (
    <>
      <SectionHeader title={t('profile.devices.current')} />
      <Panel>
        <ListRow
          icon={Smartphone}
          color="positive"
          title={currentDevice?.name ?? t('profile.devices.unnamed')}
          subtitle={t('profile.devices.activeNow')}
          subtitleColor="positive"
        />
      </Panel>
      <SectionHeader title={t('profile.devices.others')} />
      <Panel>
        {otherDevices.map((device) => (
          <ListRow
            key={device.id}
            icon={Smartphone}
            title={device.name ?? t('profile.devices.unnamed')}
            subtitle={t('profile.devices.lastActive', {
              time: format.dayTime(device.lastActiveAt),
            })}
            onPress={isOffline ? undefined : () => openSheet(device)}
          />
        ))}
        {otherDevices.length === 0 && (
          <ListRow
            icon={ShieldCheck}
            title={t('profile.devices.noOthers')}
            subtitle={t('profile.devices.noOthersDetail')}
          />
        )}
      </Panel>
      {selectedDevice && (
        <SignOutDeviceSheet
          device={selectedDevice}
          visible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
