import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme';
import { AppText, Avatar } from '../../common';

export function ProfileHeader({ user }: { user: Schema<'Me'> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const fullName = `${user.firstName} ${user.lastName}`;

  return (
    <View style={styles.header}>
      <Avatar name={fullName} size={72} color="accent" />
      <View style={styles.text}>
        <AppText role="heading" variant="subtitle" align="center">
          {fullName}
        </AppText>
        <AppText variant="secondary" color="textMuted" align="center">
          {t('profile.details.memberSince', {
            date: format.date(user.createdAt),
          })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
  text: { alignSelf: 'stretch', gap: spacing.xs },
});
