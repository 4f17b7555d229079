import Gift from 'lucide-react-native/icons/gift';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { useGetReferralsQuery } from '../../api/endpoints/invite';
import { useServices } from '../../services';
import { radii } from '../../theme';
import {
  AppText,
  Button,
  ErrorState,
  Hero,
  HeroSkeleton,
  OfflineBanner,
  Panel,
  Screen,
  SectionHeader,
  Skeleton,
  SkeletonRows,
  useToast,
} from '../common';
import { InviteSteps } from './components/InviteSteps';
import { ReferralCode } from './components/ReferralCode';
import { ReferralRow } from './components/ReferralRow';

export function InviteScreen() {
  const { t } = useTranslation();
  const { share } = useServices();
  const showToast = useToast();
  const {
    data: overview,
    error,
    refetch,
  } = useGetReferralsQuery(undefined, { refetchOnMountOrArgChange: true });

  if (!overview) {
    return (
      <Screen title={t('invite.title')}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <>
            <HeroSkeleton />
            <Skeleton height={64} radius={radii.control} />
            <SkeletonRows count={2} />
          </>
        )}
      </Screen>
    );
  }

  const { referralCode, referrals, monthsEarned, monthsPerReferral } = overview;

  async function shareCode() {
    try {
      await share.shareText(t('invite.shareMessage', { code: referralCode }));
    } catch {
      showToast(t('invite.shareFailed'), 'danger');
    }
  }

  return (
    <Screen
      title={t('invite.title')}
      footer={
        <Button
          icon={Share}
          label={t('invite.share')}
          onPress={() => shareCode()}
        />
      }
    >
      <OfflineBanner />
      <Hero
        icon={Gift}
        color="premium"
        title={t('invite.headline', { months: monthsPerReferral })}
      />
      <ReferralCode code={referralCode} />
      {referrals.length === 0 ? (
        <InviteSteps monthsPerReferral={monthsPerReferral} />
      ) : (
        <>
          <SectionHeader
            title={t('invite.friends')}
            trailing={
              monthsEarned > 0 && (
                <AppText variant="secondaryStrong" color="premium">
                  {t('invite.monthsEarned', { months: monthsEarned })}
                </AppText>
              )
            }
          />
          <Panel>
            {referrals.map((referral) => (
              <ReferralRow key={referral.id} referral={referral} />
            ))}
          </Panel>
        </>
      )}
    </Screen>
  );
}
