import type { Bot } from '@lorefinch/core';
import { selectBots } from '@/store/bots/botsSlice';
import { useAppSelector } from '@/store/hooks';

/** An id from a link can be any text, so it may name no bot. */
export const useBot = (botId: string | undefined): Bot | undefined =>
  useAppSelector((state) => selectBots(state).find(({ id }) => id === botId));
