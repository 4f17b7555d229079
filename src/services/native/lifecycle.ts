import { AppState, Platform, type AppStateStatus } from 'react-native';
import type { AppLifecycle, AppStatus } from '../lifecycle';

/** Runs a task that shows system UI in front of the app. */
export type SystemUiRunner = <Result>(
  task: () => Promise<Result>
) => Promise<Result>;

interface NativeLifecycle extends AppLifecycle {
  runWithSystemUi: SystemUiRunner;
}

export function createLifecycle(): NativeLifecycle {
  const listeners = new Set<(status: AppStatus) => void>();
  let systemUiCount = 0;
  let status = convertState(AppState.currentState);

  function convertState(state: AppStateStatus): AppStatus {
    if (state === 'background') {
      // Android shows pickers and prompts as other activities, which pause ours.
      const isBehindSystemUi = Platform.OS === 'android' && systemUiCount > 0;
      return isBehindSystemUi ? 'inactive' : 'background';
    }
    return state === 'inactive' ? 'inactive' : 'active';
  }

  AppState.addEventListener('change', (state) => {
    status = convertState(state);
    listeners.forEach((listener) => listener(status));
  });

  return {
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async runWithSystemUi(task) {
      systemUiCount += 1;
      try {
        return await task();
      } finally {
        systemUiCount -= 1;
      }
    },
  };
}
