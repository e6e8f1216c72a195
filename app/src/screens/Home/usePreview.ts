import { clip, type Bot } from '@lorefinch/core';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useUntakenQuizzes } from '@/components/Lessons/useUntakenQuizzes';
import { phraseWords, replyWords } from '@/components/RichText/plainText';
import { useCached } from '@/hooks/useCached';
import { botTagline, messageText } from '@/i18n';
import { selectArtefact } from '@/store/artefacts/artefactsSlice';
import { selectLastAttempt } from '@/store/attempts/attemptsSlice';
import {
  selectFailedCount,
  selectIsReplying,
  selectLatestMessage,
} from '@/store/chat/chatSelectors';
import { useAppSelector } from '@/store/hooks';

// One line is all that shows, so only a reply's opening is parsed: enough to get past a table.
const PARSED_LENGTH = 2000;
const PREVIEW_LENGTH = 120;

function useArtefactPreview(id: string | null | undefined, t: TFunction) {
  useCached('artefact', id);
  const artefact = useAppSelector((state) => (id ? selectArtefact(state, id) : undefined));
  const score = useAppSelector((state) => (id ? selectLastAttempt(state, id)?.score : undefined));
  if (!artefact) return undefined;
  const title = phraseWords(artefact.title);
  return typeof score === 'number'
    ? t('home.scored', { title, score })
    : t('home.artefact', { type: t(`artefacts.types.${artefact.type}`), title });
}

export function usePreview(bot: Bot, t: TFunction) {
  const latest = useAppSelector((state) => selectLatestMessage(state, bot.id));
  const isReplying = useAppSelector((state) => selectIsReplying(state, bot.id));
  const unsent = useAppSelector((state) => selectFailedCount(state, bot.id));
  const artefact = useArtefactPreview(latest?.artefactId, t);
  const untaken = useUntakenQuizzes(bot).length;

  const lastWords = useMemo(() => {
    if (!latest) return '';
    const text = clip(messageText(latest, t), PARSED_LENGTH);
    const words =
      latest.role === 'bot'
        ? replyWords({ ...latest, text }, { prefersProse: true })
        : t('home.fromYou', { text });
    return clip(words.replace(/\s+/g, ' '), PREVIEW_LENGTH);
  }, [latest, t]);

  if (isReplying) return { text: t('home.replying'), tone: 'brand' } as const;
  if (unsent > 0) return { text: t('home.notSent', { count: unsent }), tone: 'wrong' } as const;
  if (untaken > 0) {
    return { text: t('classwork.untaken.title', { count: untaken }), tone: 'brand' } as const;
  }
  return { text: artefact ?? (lastWords || botTagline(bot)), tone: 'muted' } as const;
}
