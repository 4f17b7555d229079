import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { accountApi } from '../api/endpoints/account';
import type { Schema } from '../api/types';
import { sessionEnded } from './sessionSlice';

/** The last responses that the app needs to start without a network. The only persisted slice. */
interface OfflineCacheState {
  user?: Schema<'Me'>;
  home?: Schema<'Home'>;
}

const initialState: OfflineCacheState = {};

const { getCurrentUser, getHome } = accountApi.endpoints;

export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState,
  reducers: {
    userReceived(state, action: PayloadAction<Schema<'Me'>>) {
      state.user = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionEnded, () => initialState)
      .addMatcher(getCurrentUser.matchFulfilled, (state, action) => {
        state.user = action.payload;
      })
      .addMatcher(getHome.matchFulfilled, (state, action) => {
        state.home = action.payload;
      });
  },
});

export const { userReceived } = offlineCacheSlice.actions;
