import type { Artefact } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/status/Notice';

export function ShortQuizNotice({ quiz }: { quiz: Artefact<'quiz'> }) {
  const { t } = useTranslation();
  const built = quiz.payload.questions.length;
  const asked = quiz.questionCount ?? built;
  if (quiz.building || built >= asked) return null;
  return <Notice kind="info" message={t('quiz.short', { built, asked })} />;
}
