import type { Bot } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { useOpenArtefact } from '@/components/Artefacts/useOpenArtefact';
import { phraseWords } from '@/components/RichText/plainText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectQuizRun } from '@/store/artefacts/artefactsSlice';
import { useAppSelector } from '@/store/hooks';
import { LessonBanner } from './LessonBanner';
import { useUntakenQuizzes } from './useUntakenQuizzes';

/** Starts the quiz that a teacher has shared. Of several, the student chooses in the library. */
export function UntakenQuizzes({ bot }: { bot: Bot }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const open = useOpenArtefact();
  const quizzes = useUntakenQuizzes(bot);
  const [newest] = quizzes;
  const isBegun = useAppSelector((state) => Boolean(newest && selectQuizRun(state, newest.id)));
  if (!newest) return null;

  const step =
    quizzes.length === 1
      ? {
          action: t(isBegun ? 'classwork.untaken.resume' : 'classwork.untaken.start'),
          onPress: () => open(newest),
        }
      : {
          action: t('classwork.untaken.choose'),
          onPress: () => navigation.navigate('Library', { botId: bot.id }),
        };

  return (
    <LessonBanner
      // A newly shared quiz brings a hidden banner back.
      key={newest.id}
      icon="school"
      title={t('classwork.untaken.title', { count: quizzes.length })}
      detail={quizzes.map(({ title }) => phraseWords(title)).join(' · ')}
      {...step}
    />
  );
}
