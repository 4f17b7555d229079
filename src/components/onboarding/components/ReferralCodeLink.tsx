import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { Button } from '../../common';

/** Offers to add a referral code to a prospect who has none. */
export function ReferralCodeLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useCurrentUser();
  if (user?.referredBy) {
    return null;
  }

  return (
    <Button
      variant="text"
      icon={Gift}
      label={t('onboarding.details.addReferralCode')}
      onPress={() => navigation.navigate('AddReferralCode')}
    />
  );
}
