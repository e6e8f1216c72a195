import { selectBots } from '@/store/bots/botsSlice';
import { useAppSelector } from '@/store/hooks';
import { useIsWide } from './useIsWide';

/** In a wide window, Home stands beside the open screen as soon as it has a bot to list. */
export function useHasSidebar(): boolean {
  const hasBots = useAppSelector((state) => selectBots(state).length > 0);
  return useIsWide() && hasBots;
}
