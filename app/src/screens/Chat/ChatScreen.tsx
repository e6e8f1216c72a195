import { useRef } from 'react';
import { MissingBot } from '@/components/Bots/MissingBot';
import { TrialBanner } from '@/components/Lessons/TrialBanner';
import { UntakenQuizzes } from '@/components/Lessons/UntakenQuizzes';
import { Screen } from '@/components/ui/layout/Screen';
import { useBot } from '@/hooks/useBot';
import type { AppScreenProps } from '@/navigation/types';
import { ChatFooter } from './ChatFooter';
import { ChatHeader } from './ChatHeader';
import type { ComposerHandle } from './composer/Composer';
import { ReadAloudProvider } from './thread/ReadAloud';
import { Thread } from './thread/Thread';
import { ThreadSkeleton } from './thread/ThreadSkeleton';

export function ChatScreen({ route, navigation }: AppScreenProps<'Chat'>) {
  const bot = useBot(route.params.botId);
  const composer = useRef<ComposerHandle>(null);
  if (!bot) return <MissingBot skeleton={<ThreadSkeleton />} />;

  return (
    <Screen
      scroll={false}
      header={
        <>
          <ChatHeader
            bot={bot}
            onShowMessage={(messageId) => navigation.setParams({ messageId })}
          />
          {bot.readOnly && <UntakenQuizzes bot={bot} />}
          {!bot.isLesson && <TrialBanner bot={bot} />}
        </>
      }
      footer={<ChatFooter bot={bot} composer={composer} />}
    >
      <ReadAloudProvider>
        <Thread bot={bot} messageId={route.params.messageId} composer={composer} />
      </ReadAloudProvider>
    </Screen>
  );
}
