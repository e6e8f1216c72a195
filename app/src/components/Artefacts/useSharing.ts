import type { Artefact } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { useBot } from '@/hooks/useBot';
import { useToast } from '@/hooks/useToast';
import { errorText } from '@/i18n/errorText';
import { setShared } from '@/store/artefacts/artefactsThunks';
import { useAppDispatch } from '@/store/hooks';

/** Shares a quiz or deck with its lesson's class, or stops. A toast tells how it went. */
export function useSharing({ id, botId, type, shared, building }: Artefact) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const bot = useBot(botId);
  const ownsLesson = bot !== undefined && bot.isLesson && !bot.readOnly;

  const change = async (artefactId: string, shares: boolean, message: string) => {
    try {
      await dispatch(setShared(artefactId, shares));
      showToast({ message });
    } catch (error) {
      const reason = errorText(error);
      showToast({
        message: t(shares ? 'classwork.notShared' : 'classwork.stillShared', { reason }),
      });
    }
  };

  return {
    canShare: ownsLesson && !shared && !building && (type === 'quiz' || type === 'flashcards'),
    share: (versionId = id) =>
      change(
        versionId,
        true,
        t(versionId === id ? 'classwork.nowShared' : 'classwork.version.savedAndShared'),
      ),
    stopSharing: () => change(id, false, t('classwork.noLongerShared')),
  };
}
