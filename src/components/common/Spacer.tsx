import { StyleSheet, View } from 'react-native';

/** Takes the free height of a screen. */
export function Spacer() {
  return <View style={styles.spacer} />;
}

const styles = StyleSheet.create({
  spacer: { flexGrow: 1 },
});
