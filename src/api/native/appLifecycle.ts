import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle } from '../services';

/**
 * iOS is 'inactive' under Control Centre or a call banner, while the app is still visible. On
 * Android, MainActivity reports 'background' only once the app is no longer visible.
 */
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}

export function createAppLifecycle(): AppLifecycle {
  return {
    subscribe(listener) {
      let wasForeground = isForegroundState(AppState.currentState);
      const subscription = AppState.addEventListener('change', state => {
        const isForeground = isForegroundState(state);
        if (isForeground !== wasForeground) {
          wasForeground = isForeground;
          listener(isForeground);
        }
      });
      return () => subscription.remove();
    },
  };
}
