import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SignOutReason =
  'requested' | 'revoked' | 'forgotCode' | 'tooManyAttempts';

interface SessionState {
  isSignedIn: boolean;
  /** Why the last session ended, which the Sign in screen explains. */
  signOutReason: SignOutReason | null;
}

const initialState: SessionState = { isSignedIn: false, signOutReason: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: () => ({ isSignedIn: true, signOutReason: null }),
    /** Every slice with a user's data resets on this action. */
    sessionEnded: (_state, action: PayloadAction<SignOutReason>) => ({
      isSignedIn: false,
      signOutReason: action.payload,
    }),
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
