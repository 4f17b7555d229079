import type { Schema } from '../../../api/types';
import { useStartSession } from '../../../hooks/useStartSession';

/** Returns the handler of the last one-time code of a sign-up or sign-in. */
export function useCompleteSignIn() {
  const startSession = useStartSession();
  return ({ session }: Schema<'VerificationResult'>) => {
    if (!session) {
      throw new Error('The verification result has no session');
    }
    return startSession(session);
  };
}
