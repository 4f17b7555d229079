import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../theme';
import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  children?: ReactNode;
  /** The position in a flow of steps, from 0 to 1. */
  progress?: number;
  /** The large question or statement above the content. */
  heading?: string;
  description?: string;
  /** The actions. They stay above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls itself. */
  scroll?: boolean;
  /** False when the content spans the gutters. */
  padded?: boolean;
  refreshing?: boolean;
  onRefresh?: () => void;
}

export function Screen({
  children,
  progress,
  heading,
  description,
  footer,
  scroll = true,
  padded = true,
  refreshing = false,
  onRefresh,
  ...headerProps
}: ScreenProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // The tab bar already covers the bottom inset.
  const bottomInset =
    useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  // Without a footer, the content scrolls under the home indicator and ends above it.
  const scrollInset = scroll && !footer ? bottomInset : 0;
  const contentStyle = [styles.content, padded && styles.gutters];

  const content = (
    <>
      {(heading || description) && (
        <View style={[styles.introduction, !padded && styles.gutters]}>
          {heading ? (
            <AppText role="heading" variant="title">
              {heading}
            </AppText>
          ) : null}
          {description ? (
            <AppText color="textMuted">{description}</AppText>
          ) : null}
        </View>
      )}
      {children}
    </>
  );

  return (
    // The keyboard covers the bottom inset, so the offset removes it from the padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={scrollInset - bottomInset}
      style={styles.screen}
    >
      <View
        style={[
          styles.fill,
          { paddingTop: insets.top, paddingBottom: bottomInset - scrollInset },
        ]}
      >
        <ScreenHeader {...headerProps} />
        {progress !== undefined && (
          <View style={[styles.gutters, styles.progress]}>
            <ProgressBar progress={progress} label={t('common.progress')} />
          </View>
        )}
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            indicatorStyle="white"
            contentContainerStyle={[
              contentStyle,
              styles.scrollContent,
              { paddingBottom: spacing.md + scrollInset },
            ]}
            refreshControl={
              onRefresh && (
                <RefreshControl
                  refreshing={refreshing}
                  onRefresh={onRefresh}
                  tintColor={colors.textMuted}
                  colors={[colors.accent]}
                  progressBackgroundColor={colors.surfaceRaised}
                />
              )
            }
          >
            {content}
          </ScrollView>
        ) : (
          <View style={[contentStyle, styles.fill]}>{content}</View>
        )}
        {footer ? (
          <View
            style={[styles.gutters, styles.footer, scroll && styles.footerFade]}
          >
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  gutters: { paddingHorizontal: spacing.gutter },
  progress: { paddingBottom: spacing.md },
  content: { gap: spacing.md, paddingTop: spacing.xs },
  scrollContent: { flexGrow: 1 },
  introduction: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  // Overflowing content fades out above the footer, within its bottom padding.
  footerFade: {
    backgroundColor: colors.background,
    boxShadow: `0 -6px 8px ${colors.background}`,
  },
});
