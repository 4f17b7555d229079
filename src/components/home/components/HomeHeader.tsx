import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../../api/types';
import { sizes, spacing } from '../../../theme';
import { AppText, Avatar, Pill, Touchable } from '../../common';

export function HomeHeader({ user }: { user: Schema<'Me'> | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { firstName = '', lastName = '' } = user ?? {};
  return (
    <View style={styles.header}>
      <Avatar name={`${firstName} ${lastName}`} size={36} color="accent" />
      <AppText
        role="heading"
        variant="bodyStrong"
        numberOfLines={1}
        style={styles.greeting}
      >
        {t('home.greeting', { name: firstName })}
      </AppText>
      <Touchable
        onPress={() => navigation.navigate('Invite')}
        style={styles.invite}
      >
        <Pill icon={Gift} color="premium" label={t('home.invite')} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginBottom: -spacing.xs,
  },
  greeting: { flex: 1 },
  invite: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
