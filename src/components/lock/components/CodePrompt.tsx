import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBackHandler } from '../../../hooks/useBackHandler';
import { OverlayProvider } from '../../common';
import { CodeCheck } from './CodeCheck';

interface CodePromptProps {
  reason: string;
  onVerified(codeKey: string): void;
  onCancel(): void;
}

export function CodePrompt({ reason, onVerified, onCancel }: CodePromptProps) {
  const { t } = useTranslation();
  useBackHandler(onCancel);

  return (
    <View
      style={StyleSheet.absoluteFill}
      role="dialog"
      aria-label={reason}
      aria-modal
    >
      <OverlayProvider>
        <CodeCheck
          title={t('lock.enterCode')}
          description={reason}
          leading="close"
          onLeadingPress={onCancel}
          onVerified={onVerified}
        />
      </OverlayProvider>
    </View>
  );
}
