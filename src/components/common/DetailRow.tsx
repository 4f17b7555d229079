import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Row';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** Precedes the value, in its colour. */
  icon?: IconComponent;
  onPress?: () => void;
  disabled?: boolean;
}

export function DetailRow({
  label,
  value,
  valueColor,
  icon,
  onPress,
  disabled,
}: DetailRowProps) {
  return (
    <Row aria-label={`${label} ${value}`} onPress={onPress} disabled={disabled}>
      {/* A static row is one element for screen readers, as a pressable row is. */}
      <View accessible={!onPress} style={styles.content}>
        <AppText color="textMuted" style={styles.label}>
          {label}
        </AppText>
        <View style={styles.value}>
          {icon && <Icon icon={icon} size={18} color={valueColor} />}
          <AppText
            variant="bodyStrong"
            color={valueColor}
            align="right"
            tabular
            style={styles.valueText}
          >
            {value}
          </AppText>
          {onPress && <Icon icon={ChevronRight} size={18} color="textMuted" />}
        </View>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: { flex: 1 },
  value: {
    maxWidth: '64%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  valueText: { flexShrink: 1 },
});
