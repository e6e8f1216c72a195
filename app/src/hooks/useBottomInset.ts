import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** How much of the screen's foot is covered, by the floating tab bar or else by the home bar. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return Math.max(use(TabBarLayoutContext)?.height ?? 0, bottom);
}
