import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { Button, Logo, Screen } from '../common';
import { WelcomeCarousel } from './components/WelcomeCarousel';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();

  return (
    <Screen
      leading="none"
      padded={false}
      footer={
        <>
          <Button
            label={t('onboarding.welcome.openAccount')}
            onPress={() => navigation.navigate('SignUp')}
          />
          <Button
            variant="text"
            label={t('onboarding.signIn.submit')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      }
    >
      <View style={styles.brand}>
        <Logo size={26} withName />
      </View>
      <WelcomeCarousel />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    alignItems: 'flex-start',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
});
