import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useValidators } from '../../../hooks/useValidators';
import { useAppSelector } from '../../../store/hooks';
import { Banner, Button, FormPasswordField, Screen } from '../../common';
import { EmailField, SubmitButton, useFieldChain } from '../../forms';

export function CredentialsStep() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const validators = useValidators();
  const chainField = useFieldChain(['email', 'password']);
  const signOutReason = useAppSelector(({ session }) => session.signOutReason);

  return (
    <Screen
      heading={t('onboarding.signIn.heading')}
      description={t('onboarding.signIn.description')}
      footer={<SubmitButton label={t('onboarding.signIn.submit')} />}
    >
      {signOutReason !== null && signOutReason !== 'requested' && (
        <Banner message={t(`onboarding.signIn.reasons.${signOutReason}`)} />
      )}
      <EmailField {...chainField('email')} />
      <FormPasswordField
        name="password"
        label={t('onboarding.fields.password')}
        validate={validators.required}
        autoComplete="current-password"
        {...chainField('password')}
      />
      <View>
        <Button
          variant="text"
          label={t('onboarding.signIn.forgotPassword')}
          onPress={() => navigation.navigate('ForgotPassword')}
        />
        <Button
          variant="text"
          label={t('onboarding.signIn.lostPhone')}
          onPress={() => navigation.navigate('LostPhone')}
        />
      </View>
    </Screen>
  );
}
