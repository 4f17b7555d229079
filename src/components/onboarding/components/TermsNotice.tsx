import { useTranslation } from 'react-i18next';

import { useGetServiceInfoQuery } from '../../../api/endpoints/account';
import { AppText, Touchable, useOpenLink } from '../../common';

export function TermsNotice() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { data: serviceInfo } = useGetServiceInfoQuery();
  if (!serviceInfo) {
    return null;
  }

  return (
    <Touchable
      role="link"
      hitSlop={12}
      onPress={() => openLink(serviceInfo.termsUrl)}
    >
      <AppText variant="secondary" color="textMuted" align="center">
        {t('onboarding.details.termsNotice')}{' '}
        <AppText variant="secondaryStrong" color="accent">
          {t('onboarding.details.termsLink')}
        </AppText>
      </AppText>
    </Touchable>
  );
}
