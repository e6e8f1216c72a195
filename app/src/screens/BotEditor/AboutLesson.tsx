import type { Bot } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LessonHero } from '@/components/Lessons/LessonHero';
import { WhatTeacherSees } from '@/components/Lessons/WhatTeacherSees';
import { Text } from '@/components/ui/content/Text';
import { Button } from '@/components/ui/controls/Button';
import { Card } from '@/components/ui/layout/Card';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { Notice } from '@/components/ui/status/Notice';
import type { AppScreenProps } from '@/navigation/types';

type AboutLessonProps = Pick<AppScreenProps<'BotEditor'>, 'navigation'> & { bot: Bot };

/** What a member sees in place of the editor. */
export function AboutLesson({ bot, navigation }: AboutLessonProps) {
  const { t } = useTranslation();
  const facts = [
    [t('editor.subject.label'), bot.subject],
    [t('editor.goals.label'), bot.goals],
  ].filter(([, value]) => value);

  return (
    <Screen
      header={
        <Header
          title={t('editor.lesson.title')}
          backKind="close"
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        <Button
          label={t('editor.lesson.chat')}
          onPress={() => navigation.popTo('Chat', { botId: bot.id })}
        />
      }
    >
      <LessonHero lesson={bot} />
      <Card>
        {facts.map(([label, value]) => (
          <View key={label}>
            <Text variant="caption" tone="muted">
              {label}
            </Text>
            <Text>{value}</Text>
          </View>
        ))}
      </Card>
      <WhatTeacherSees />
      <Notice kind="info" message={t('editor.lesson.readOnly')} />
    </Screen>
  );
}
