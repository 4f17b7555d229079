import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { useGetServiceInfoQuery } from '../../api/endpoints/account';
import type { ScreenProps } from '../../navigation/types';
import {
  Banner,
  Button,
  CopyRow,
  ErrorState,
  Panel,
  Screen,
  SectionHeader,
  SkeletonRows,
  useOpenLink,
} from '../common';
import { HelpTopic } from './components/HelpTopic';

const TOPICS = [
  'unknownPayment',
  'pending',
  'wrongTransfer',
  'lostCard',
  'salary',
] as const;

export function HelpScreen({ route }: ScreenProps<'Help'>) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const {
    data: serviceInfo,
    error,
    isLoading,
    refetch,
  } = useGetServiceInfoQuery();
  const subject = route.params
    ? t('settings.help.transactionSubject', route.params)
    : t('settings.help.emailSubject');

  return (
    <Screen
      title={t('settings.help.title')}
      footer={
        serviceInfo && (
          <Button
            label={t('settings.help.emailAction')}
            icon={Mail}
            onPress={() =>
              openLink(
                `mailto:${serviceInfo.supportEmail}?subject=${encodeURIComponent(subject)}`
              )
            }
          />
        )
      }
    >
      <SectionHeader title={t('settings.help.questions')} />
      <Panel>
        {TOPICS.map((topic) => (
          <HelpTopic
            key={topic}
            question={t(`settings.help.topics.${topic}.question`)}
            answer={t(`settings.help.topics.${topic}.answer`)}
          />
        ))}
      </Panel>
      <SectionHeader title={t('settings.help.contact')} />
      {isLoading && <SkeletonRows count={1} />}
      {error && !serviceInfo ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : null}
      {serviceInfo && (
        <Panel>
          <CopyRow
            label={t('settings.help.email')}
            value={serviceInfo.supportEmail}
          />
        </Panel>
      )}
      <Banner icon={ShieldCheck} message={t('settings.help.safety')} />
    </Screen>
  );
}
