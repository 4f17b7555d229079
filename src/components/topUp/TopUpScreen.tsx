import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHome } from '../../hooks/useHome';
import type { ScreenProps } from '../../navigation/types';
import { ErrorState, Screen, SegmentedControl, SkeletonRows } from '../common';
import { AccountDetailsPage } from './components/AccountDetailsPage';
import { CardAmountPage } from './components/CardAmountPage';

const METHODS = ['card', 'bank'] as const;

export type TopUpMethod = (typeof METHODS)[number];

export function TopUpScreen({ route }: ScreenProps<'TopUp'>) {
  const { t } = useTranslation();
  const { home, error, refetch } = useHome();
  const [method, setMethod] = useState(route.params?.method ?? 'card');

  if (!home) {
    return (
      <Screen title={t('topUp.title')} leading="close">
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <SkeletonRows />
        )}
      </Screen>
    );
  }

  const Page = method === 'card' ? CardAmountPage : AccountDetailsPage;
  return (
    <Page
      account={home.account}
      methodControl={
        <SegmentedControl
          options={METHODS.map((value) => ({
            value,
            label: t(`topUp.methods.${value}`),
          }))}
          value={method}
          onChange={setMethod}
        />
      }
    />
  );
}
