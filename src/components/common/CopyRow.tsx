import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { useCopy } from './useToast';

interface CopyRowProps {
  label: string;
  value: string;
  /** The clipboard text, when it differs from the displayed value. */
  copyValue?: string;
}

export function CopyRow({ label, value, copyValue = value }: CopyRowProps) {
  const { t } = useTranslation();
  const copyText = useCopy();
  return (
    <Row
      aria-label={`${t('common.copyItem', { label })}, ${value}`}
      onPress={() => copyText(copyValue)}
    >
      <View style={styles.text}>
        <AppText variant="secondary" color="textMuted">
          {label}
        </AppText>
        <AppText variant="bodyStrong" style={styles.value}>
          {value}
        </AppText>
      </View>
      <Icon icon={Copy} color="accent" />
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  // Fits a 27-character IBAN on one line of a 390-point screen.
  value: { fontSize: 15 },
});
