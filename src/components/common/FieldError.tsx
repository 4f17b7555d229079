import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface FieldErrorProps {
  message: string | undefined;
  centered?: boolean;
}

/** Renders nothing without a message. */
export function FieldError({ message, centered }: FieldErrorProps) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.error}>
      {!centered && (
        <View style={styles.icon}>
          <Icon icon={CircleAlert} size={16} color="danger" />
        </View>
      )}
      <AppText
        variant="secondary"
        color="danger"
        align={centered ? 'center' : 'left'}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 2 },
  message: { flex: 1 },
});
