import type { Bot } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { MissingBot } from '@/components/Bots/MissingBot';
import { NeedsServer } from '@/components/Connection/NeedsServer';
import { LessonHero } from '@/components/Lessons/LessonHero';
import { WhatTeacherSees } from '@/components/Lessons/WhatTeacherSees';
import { FactsCard } from '@/components/ui/content/FactsCard';
import { PrivacyLine } from '@/components/ui/content/PrivacyLine';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { Notice } from '@/components/ui/status/Notice';
import { useBot } from '@/hooks/useBot';
import type { AppScreenProps } from '@/navigation/types';
import { ClassFigures } from './ClassFigures';
import { JoinCodeCard } from './JoinCodeCard';
import { PublishActions } from './PublishActions';
import { SourcesCard } from './SourcesCard';
import { UnpublishButton } from './UnpublishButton';

/** How students get in: the code, or why there is none. */
function Admission({ bot }: { bot: Bot }) {
  const { t } = useTranslation();
  if (bot.published && bot.joinCode) return <JoinCodeCard name={bot.name} code={bot.joinCode} />;
  if (bot.isLesson) return <Notice kind="info" message={t('lesson.unpublished')} />;
  return (
    <>
      <LessonHero lesson={bot} />
      <FactsCard
        title={t('lesson.outlook.title')}
        facts={[
          { icon: 'key-outline', text: t('lesson.outlook.code') },
          { icon: 'chatbubbles-outline', text: t('lesson.outlook.students') },
          { icon: 'stats-chart-outline', text: t('lesson.outlook.figures') },
        ]}
      />
    </>
  );
}

export function LessonScreen({ route, navigation }: AppScreenProps<'Lesson'>) {
  const { t } = useTranslation();
  const bot = useBot(route.params.botId);
  if (!bot) return <MissingBot />;

  const header = (
    <Header title={t('lesson.heading', { name: bot.name })} onBack={() => navigation.goBack()} />
  );
  // A teacher may have passed on this screen's address.
  if (bot.readOnly) {
    return (
      <Screen header={header}>
        <LessonHero lesson={bot} />
        <WhatTeacherSees />
      </Screen>
    );
  }

  return (
    <Screen header={header} footer={!bot.published && <PublishActions bot={bot} />}>
      <NeedsServer to="teach" />
      <Admission bot={bot} />
      {bot.isLesson && <ClassFigures bot={bot} />}
      <SourcesCard botId={bot.id} />
      <PrivacyLine message={t('lesson.privacy')} />
      {bot.published && <UnpublishButton bot={bot} />}
    </Screen>
  );
}
