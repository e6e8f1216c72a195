import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether the learner can see this screen. */
export function useIsVisible(): boolean {
  const isActive = useSyncExternalStore(subscribe, () => AppState.currentState === 'active');
  return useIsFocused() && isActive;
}
