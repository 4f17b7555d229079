import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getTint, radii, sizes, spacing } from '../../theme';
import type { Action } from './action';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { type Tone, TONE_STYLES } from './tones';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  tone?: Tone;
  title?: string;
  icon?: IconComponent;
  action?: Action;
}

/** Screen readers announce every tone except `info`. */
export function Banner({
  message,
  tone = 'info',
  title,
  icon,
  action,
}: BannerProps) {
  const { color, icon: toneIcon } = TONE_STYLES[tone];
  const isAnnounced = tone !== 'info';
  useAnnouncement(
    isAnnounced ? [title, message].filter(Boolean).join('. ') : undefined
  );

  return (
    <View style={[styles.banner, { backgroundColor: getTint(color, 0.12) }]}>
      <View style={styles.icon}>
        <Icon icon={icon ?? toneIcon} size={18} color={color} />
      </View>
      <View style={styles.content}>
        <View accessible role={isAnnounced ? 'alert' : undefined}>
          {title ? (
            <AppText variant="secondaryStrong" color={color}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="secondary" color={title ? 'textPrimary' : color}>
            {message}
          </AppText>
        </View>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText
              variant="secondaryStrong"
              color={color}
              style={styles.actionLabel}
            >
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.control,
  },
  icon: { paddingTop: 1 },
  content: { flex: 1 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: -spacing.xs,
    marginBottom: -10,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
