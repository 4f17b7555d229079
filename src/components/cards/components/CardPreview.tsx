import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { COMPACT_WINDOW_HEIGHT, spacing } from '../../../theme';
import { PaymentCard } from '../../common';

interface CardPreviewProps {
  holderName?: string;
  last4?: string;
}

/** A picture of the physical card. It is left out where it would push the content off the screen. */
export function CardPreview({ holderName, last4 }: CardPreviewProps) {
  if (useWindowDimensions().height < COMPACT_WINDOW_HEIGHT) {
    return null;
  }
  return (
    <View style={styles.preview} aria-hidden>
      <PaymentCard variant="physical" holderName={holderName} last4={last4} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', width: 300, paddingVertical: spacing.sm },
});
