import X from 'lucide-react-native/icons/x';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useIsContentCovered } from '../../hooks/useIsContentCovered';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useSheetMotion } from './useSheetMotion';

export interface SheetContent {
  onClose: () => void;
  title?: string;
  description?: string;
  children?: ReactNode;
  footer?: ReactNode;
  /** False when the content is a list that scrolls itself. */
  scroll?: boolean;
  /** Takes the whole height, so that a filtered list does not resize the sheet. */
  tall?: boolean;
}

interface SheetFrameProps {
  id: string;
  content: SheetContent;
  isOpen: boolean;
  isTopmost: boolean;
  onExited: (id: string) => void;
}

export function SheetFrame({
  id,
  content,
  isOpen,
  isTopmost,
  onExited,
}: SheetFrameProps) {
  const {
    onClose,
    title,
    description,
    children,
    footer,
    scroll = true,
    tall,
  } = content;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCovered = useIsContentCovered();
  const isActive = isTopmost && !isCovered;
  const reportExit = useCallback(() => onExited(id), [id, onExited]);
  const { scrimOpacity, translateY, panHandlers } = useSheetMotion({
    isOpen,
    onDismiss: onClose,
    onExited: reportExit,
  });
  useBackHandler(onClose, isActive);
  useAnnouncement(isActive ? title : undefined);

  return (
    <View
      aria-hidden={!isActive}
      style={[styles.layer, !isOpen && styles.closingLayer]}
    >
      <Animated.View
        aria-hidden
        style={[styles.layer, styles.scrim, { opacity: scrimOpacity }]}
      >
        <Pressable
          tabIndex={-1}
          onPress={() => onClose()}
          style={styles.fill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.md }]}
      >
        <Animated.View
          role="dialog"
          aria-modal={isActive}
          aria-label={title ?? t('common.appName')}
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            tall && styles.fill,
            { paddingBottom: insets.bottom, transform: [{ translateY }] },
          ]}
        >
          <View {...panHandlers}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <View style={styles.fill}>
                {title ? (
                  <AppText role="heading" variant="subtitle">
                    {title}
                  </AppText>
                ) : null}
              </View>
              <IconButton
                icon={X}
                label={t('common.close')}
                color="textMuted"
                onPress={onClose}
              />
            </View>
          </View>
          {scroll ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              indicatorStyle="white"
              contentContainerStyle={styles.content}
            >
              {description ? (
                <AppText color="textMuted">{description}</AppText>
              ) : null}
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.staticContent]}>
              {description ? (
                <AppText color="textMuted">{description}</AppText>
              ) : null}
              {children}
            </View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  closingLayer: { pointerEvents: 'none' },
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.panel + spacing.sm,
    borderTopRightRadius: radii.panel + spacing.sm,
    backgroundColor: colors.sheet,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  staticContent: { flexGrow: 1, flexShrink: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
