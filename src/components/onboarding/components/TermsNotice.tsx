import { useTranslation } from 'react-i18next';

import { useGetServiceInfoQuery } from '../../../api/endpoints/account';
import { useServices } from '../../../services';
import { AppText, Touchable } from '../../common';

export function TermsNotice() {
  const { t } = useTranslation();
  const { links } = useServices();
  const { data: serviceInfo } = useGetServiceInfoQuery();
  if (!serviceInfo) {
    return null;
  }

  return (
    <Touchable
      role="link"
      hitSlop={12}
      onPress={() => links.openUrl(serviceInfo.termsUrl)}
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
