import { api } from '../api';
import type { Schema } from '../types';

const profileApi = api.injectEndpoints({
  endpoints: (build) => ({
    listDevices: build.query<Schema<'DeviceList'>, void>({
      query: () => ({ path: '/devices' }),
      providesTags: ['Device'],
    }),
  }),
});

export const { useListDevicesQuery } = profileApi;
