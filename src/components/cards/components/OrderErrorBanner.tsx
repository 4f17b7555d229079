import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { type ApiError, isOutcomeUnknown } from '../../../api/errors';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { Banner } from '../../common';
import { ADDRESS_FIELD_NAMES } from '../../forms';

interface OrderErrorBannerProps {
  error: ApiError;
}

export function OrderErrorBanner({ error }: OrderErrorBannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describeError = useErrorMessage();
  const invalidField = ADDRESS_FIELD_NAMES.find((name) => name === error.field);

  if (invalidField) {
    return (
      <Banner
        tone="danger"
        message={t('cards.order.invalidField', {
          field: t(`onboarding.fields.${invalidField}`),
        })}
        action={{
          label: t('cards.order.editAddress'),
          onPress: navigation.goBack,
        }}
      />
    );
  }
  return isOutcomeUnknown(error) ? (
    <Banner tone="warning" message={t('cards.order.unknownOutcome')} />
  ) : (
    <Banner tone="danger" message={describeError(error)} />
  );
}
