import type { Bot } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { failureText } from '@/i18n';
import type { AppScreenProps } from '@/navigation/types';
import { selectBot } from '@/store/bots/botsSlice';
import { useAppSelector } from '@/store/hooks';
import { selectHasSynced, selectSyncFailure } from '@/store/sync/syncSlice';
import { ChatHeader } from './ChatHeader';
import { Composer } from './Composer';
import { Thread } from './Thread';
import { ThreadSkeleton } from './ThreadSkeleton';

export function ChatScreen({ route, navigation }: AppScreenProps<'Chat'>) {
  const { t } = useTranslation();
  const bot: Bot | undefined = useAppSelector((state) => selectBot(state, route.params.botId));
  const hasSynced = useAppSelector(selectHasSynced);
  const syncFailure = useAppSelector(selectSyncFailure);
  const goHome = () => navigation.popTo('Tabs', { screen: 'Home' });

  if (bot) {
    return (
      <Screen
        key={bot.id}
        scroll={false}
        header={<ChatHeader bot={bot} onDeleted={goHome} />}
        footer={<Composer botId={bot.id} />}
      >
        <Thread bot={bot} />
      </Screen>
    );
  }

  return (
    <Screen>
      {hasSynced || syncFailure ? (
        <EmptyState
          icon="chatbubbles-outline"
          title={t('chat.missing.title')}
          message={syncFailure ? failureText(syncFailure) : t('chat.missing.message')}
        >
          <Button small label={t('chat.missing.action')} onPress={goHome} />
        </EmptyState>
      ) : (
        <ThreadSkeleton />
      )}
    </Screen>
  );
}
