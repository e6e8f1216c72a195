import type { Bot } from '@lorefinch/core';
import { selectBot } from '@/store/bots/botsSlice';
import { useAppSelector } from '@/store/hooks';

export const useBot = (botId: string | undefined): Bot | undefined =>
  useAppSelector((state) => (botId === undefined ? undefined : selectBot(state, botId)));
