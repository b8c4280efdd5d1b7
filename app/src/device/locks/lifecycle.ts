import type { Activity, Lifecycle } from '@forum/core/features/locks/lock-platform';
import { AppState, type AppStateStatus } from 'react-native';

function toActivity(status: AppStateStatus): Activity {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

export const lifecycle: Lifecycle = {
  getActivity: () => toActivity(AppState.currentState),
  subscribeToActivity(listener) {
    const subscription = AppState.addEventListener('change', (status) => listener(toActivity(status)));
    return () => subscription.remove();
  },
  getMonotonicTime: () => performance.now(),
};
