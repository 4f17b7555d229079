import { api } from '../api';
import type { Schema } from '../types';

type Preferences = Schema<'NotificationPreferences'>;

const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    // The call is idempotent. As a query it is sent once for all components, and again after a reconnection.
    registerPushToken: build.query<null, Schema<'PushTokenRequest'>>({
      query: (body) => ({ method: 'PUT', path: '/push-token', body }),
      transformResponse: () => null,
    }),
    getNotificationPreferences: build.query<Preferences, void>({
      query: () => ({ path: '/notification-preferences' }),
      providesTags: ['NotificationPreferences'],
    }),
    updateNotificationPreferences: build.mutation<
      Preferences,
      Schema<'NotificationPreferencesChange'>
    >({
      query: (body) => ({
        method: 'PATCH',
        path: '/notification-preferences',
        body,
      }),
      onQueryStarted(change, { dispatch, queryFulfilled }): void {
        const update = dispatch(
          notificationsApi.util.updateQueryData(
            'getNotificationPreferences',
            undefined,
            (preferences) => Object.assign(preferences, change)
          )
        );
        queryFulfilled.catch(update.undo);
      },
    }),
  }),
});

export const {
  useRegisterPushTokenQuery,
  useGetNotificationPreferencesQuery,
  useUpdateNotificationPreferencesMutation,
} = notificationsApi;
