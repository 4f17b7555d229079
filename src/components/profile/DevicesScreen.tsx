import { useTranslation } from 'react-i18next';

import { useListDevicesQuery } from '../../api/endpoints/profile';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { ScreenProps } from '../../navigation/types';
import {
  Banner,
  ErrorState,
  OfflineBanner,
  Screen,
  SkeletonRows,
} from '../common';
import { DeviceList } from './components/DeviceList';

export function DevicesScreen({ navigation }: ScreenProps<'Devices'>) {
  const { t } = useTranslation();
  const { data, error, refetch } = useListDevicesQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const refreshProps = usePullToRefresh(refetch);

  return (
    <Screen title={t('profile.devices.title')} {...refreshProps}>
      {data && (
        <>
          <OfflineBanner />
          <DeviceList devices={data.items} />
          {data.items.length > 1 && (
            <Banner
              title={t('profile.devices.unknownTitle')}
              message={t('profile.devices.unknownMessage')}
              action={{
                label: t('profile.password.submit'),
                onPress: () => navigation.navigate('ChangePassword'),
              }}
            />
          )}
        </>
      )}
      {!data &&
        (error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <SkeletonRows count={2} />
        ))}
    </Screen>
  );
}
