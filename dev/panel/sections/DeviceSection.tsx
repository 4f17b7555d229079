import { ActionButton, Checkbox, Section, Select } from '../controls';
import { useDevice } from '../useDevice';

interface DeviceSectionProps {
  onRestartApp(): void;
}

async function resetPhone() {
  localStorage.clear();
  location.reload();
}

export function DeviceSection({ onRestartApp }: DeviceSectionProps) {
  const { state, updateDevice } = useDevice();

  return (
    <Section title="Phone" isOpen>
      <Checkbox
        label="Offline"
        value={!state.isOnline}
        onChange={(isOffline) => updateDevice({ isOnline: !isOffline })}
      />
      <Checkbox
        label="App in the background"
        value={state.appStatus === 'background'}
        onChange={(isInBackground) =>
          updateDevice({ appStatus: isInBackground ? 'background' : 'active' })
        }
      />
      <Select
        label="Biometric enrolment"
        options={['face', 'fingerprint', 'generic', 'none']}
        value={state.biometryType ?? 'none'}
        onChange={(type) =>
          updateDevice({ biometryType: type === 'none' ? null : type })
        }
      />
      <Checkbox
        label="Biometric prompt succeeds"
        value={state.isBiometricMatch}
        onChange={(isBiometricMatch) => updateDevice({ isBiometricMatch })}
      />
      <Checkbox
        label="Camera allowed"
        value={state.isCameraAllowed}
        onChange={(isCameraAllowed) => updateDevice({ isCameraAllowed })}
      />
      <Select
        label="Notification permission"
        options={['undetermined', 'granted', 'denied']}
        value={state.notificationPermission}
        onChange={(notificationPermission) =>
          updateDevice({ notificationPermission })
        }
      />
      <Select
        label="System language"
        options={['en-GB', 'fr-FR']}
        value={state.languageTag}
        onChange={(languageTag) => {
          updateDevice({ languageTag });
          onRestartApp();
        }}
      />
      {state.clipboardText && <output>Copied: {state.clipboardText}</output>}
      {state.sharedText && <output>Shared: {state.sharedText}</output>}
      {state.openedUrl && <output>Opened: {state.openedUrl}</output>}
      <ActionButton label="Restart app" onPress={async () => onRestartApp()} />
      <ActionButton label="Use a new phone" onPress={resetPhone} />
    </Section>
  );
}
