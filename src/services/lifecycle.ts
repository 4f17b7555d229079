import type { Unsubscribe } from './common';

/**
 * The status is `inactive`, not `background`, while system UI that the app
 * opened is in front: a biometric or permission prompt, the photo picker or the
 * share sheet.
 */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getStatus(): AppStatus;
  subscribe(listener: (status: AppStatus) => void): Unsubscribe;
}
