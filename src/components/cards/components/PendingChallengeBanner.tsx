import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { useListPendingChallengesQuery } from '../../../api/endpoints/cards';
import { Banner } from '../../common';

/** Leads back to a challenge that the member closed without deciding. */
export function PendingChallengeBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const challenge = useListPendingChallengesQuery().data?.items[0];

  if (!challenge) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={ShieldCheck}
      message={t('cards.challenge.waiting', { merchant: challenge.merchant })}
      action={{
        label: t('cards.challenge.review'),
        onPress: () =>
          navigation.navigate('ThreeDSecure', { challengeId: challenge.id }),
      }}
    />
  );
}
