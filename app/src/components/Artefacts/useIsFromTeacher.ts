import type { Artefact } from '@lorefinch/core';
import { selectBot } from '@/store/bots/botsSlice';
import { useAppSelector } from '@/store/hooks';

/** Such an artefact can be studied, but not renamed, edited or deleted. */
export const useIsFromTeacher = ({ botId, userId }: Pick<Artefact, 'botId' | 'userId'>) =>
  useAppSelector((state) => {
    const bot = selectBot(state, botId);
    return bot?.ownerId === userId && bot.readOnly;
  });
