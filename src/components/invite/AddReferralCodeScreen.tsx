import Gift from 'lucide-react-native/icons/gift';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import {
  useAttachReferralCodeMutation,
  useGetReferralsQuery,
} from '../../api/endpoints/invite';
import type { Schema } from '../../api/types';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useValidators } from '../../hooks/useValidators';
import {
  Button,
  FormTextField,
  OfflineBanner,
  ResultScreen,
  Screen,
} from '../common';

const MAX_CODE_LENGTH = 32;

export function AddReferralCodeScreen() {
  const { t } = useTranslation();
  const describeError = useErrorMessage();
  const { requiredText } = useValidators();
  const isOffline = useIsOffline();
  const { data: overview } = useGetReferralsQuery();
  const [attachReferralCode, { isSuccess }] = useAttachReferralCodeMutation();

  if (isSuccess || overview?.hasInviter) {
    return (
      <ResultScreen
        status="success"
        icon={Gift}
        title={t('invite.addCode.addedTitle')}
        description={t('invite.addCode.addedDescription')}
      />
    );
  }

  async function submitCode(values: Schema<'ReferralCodeAttachment'>) {
    const { error } = await attachReferralCode(values);
    return error && { referralCode: describeError(error) };
  }

  return (
    <Form onSubmit={submitCode}>
      {({ handleSubmit, submitting }) => (
        <Screen
          heading={t('invite.addCode.heading')}
          description={t('invite.addCode.description')}
          footer={
            <Button
              label={t('invite.addCode.submit')}
              busy={submitting}
              disabled={isOffline}
              onPress={() => handleSubmit()}
            />
          }
        >
          <OfflineBanner />
          <FormTextField
            name="referralCode"
            label={t('invite.addCode.label')}
            validate={requiredText(MAX_CODE_LENGTH)}
            autoFocus
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
            onSubmitEditing={() => handleSubmit()}
          />
        </Screen>
      )}
    </Form>
  );
}
