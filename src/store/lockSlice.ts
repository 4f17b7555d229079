import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_LOCK_PREFS, type LockPrefs } from '../security/lockPolicy';
import { sessionEnded } from './sessionSlice';

/** A copy of the keychain's lock preferences, without the secrets. */
interface LockState extends LockPrefs {
  status: 'noCode' | 'locked' | 'unlocked';
}

const initialState: LockState = { status: 'noCode', ...DEFAULT_LOCK_PREFS };

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    appLocked(state) {
      state.status = 'locked';
    },
    appUnlocked(state) {
      state.status = 'unlocked';
    },
    lockPrefsChanged: {
      // Picks the fields by name, so that no secret of `SecurityPrefs` enters an action.
      prepare: (prefs: LockPrefs) => ({
        payload: {
          biometricsOn: prefs.biometricsOn,
          autoLockSec: prefs.autoLockSec,
          failedAttempts: prefs.failedAttempts,
          lockedUntilMs: prefs.lockedUntilMs,
          serverLockedUntilMs: prefs.serverLockedUntilMs,
        },
      }),
      reducer(state, action: PayloadAction<LockPrefs>) {
        Object.assign(state, action.payload);
      },
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, () => initialState);
  },
});

export const { appLocked, appUnlocked, lockPrefsChanged } = lockSlice.actions;
