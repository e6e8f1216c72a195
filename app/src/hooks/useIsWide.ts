import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { size } from '@/theme';

function subscribe(onChange: () => void) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isWide = () => Dimensions.get('window').width >= size.wide;

/** True when the window has room for Home beside the open screen. */
export const useIsWide = () => useSyncExternalStore(subscribe, isWide);

function isCramped() {
  const { width, fontScale } = Dimensions.get('window');
  return width / fontScale < size.roomy;
}

/** True on a small phone, or with text so large that a line holds as little. */
export const useIsCramped = () => useSyncExternalStore(subscribe, isCramped);
