import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button, Hero, Screen, Spacer } from '../common';

interface CrashScreenProps {
  onRestart(): void;
}

export function CrashScreen({ onRestart }: CrashScreenProps) {
  const { t } = useTranslation();
  useAnnouncement(t('system.crash.title'));

  return (
    <Screen
      leading="none"
      footer={
        <Button
          label={t('system.crash.restart')}
          icon={RotateCw}
          onPress={onRestart}
        />
      }
    >
      <Spacer />
      <Hero
        icon={TriangleAlert}
        color="warning"
        title={t('system.crash.title')}
        description={t('system.crash.description')}
      />
      <Spacer />
    </Screen>
  );
}
