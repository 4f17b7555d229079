import { NavigationContext } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  /** Centred in the bar. */
  title?: string;
  /** The title of a tab, which has no leading button. */
  largeTitle?: string;
  leading?: 'back' | 'close' | 'none';
  /** Defaults to going back. */
  onLeadingPress?: () => void;
  headerRight?: ReactNode;
}

export function ScreenHeader({
  title,
  largeTitle,
  leading = 'back',
  onLeadingPress,
  headerRight,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  // Undefined on the lock screen, which is outside the navigator.
  const navigation = useContext(NavigationContext);

  if (largeTitle) {
    return (
      <View style={[styles.bar, styles.largeBar]}>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          style={styles.title}
        >
          {largeTitle}
        </AppText>
        {headerRight}
      </View>
    );
  }
  if (leading === 'none' && !title && !headerRight) {
    return null;
  }
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {leading !== 'none' && (
          <IconButton
            icon={leading === 'back' ? ChevronLeft : X}
            label={t(`common.${leading}`)}
            onPress={onLeadingPress ?? (() => navigation?.goBack())}
          />
        )}
      </View>
      <View style={styles.title}>
        {title ? (
          <AppText
            role="heading"
            variant="section"
            align="center"
            numberOfLines={2}
          >
            {title}
          </AppText>
        ) : null}
      </View>
      <View style={styles.side}>{headerRight}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  largeBar: { paddingLeft: spacing.gutter, paddingRight: spacing.md },
  side: { minWidth: sizes.touchTarget },
  title: { flex: 1 },
});
