import { useRef } from 'react';
import { MissingBot } from '@/components/MissingBot';
import { Screen } from '@/components/Screen';
import { useBot } from '@/hooks/useBot';
import type { AppScreenProps } from '@/navigation/types';
import { ChatFooter } from './ChatFooter';
import { ChatHeader } from './ChatHeader';
import type { ComposerHandle } from './Composer';
import { ReadAloudProvider } from './ReadAloud';
import { Thread } from './Thread';
import { ThreadSkeleton } from './ThreadSkeleton';

export function ChatScreen({ route, navigation }: AppScreenProps<'Chat'>) {
  const bot = useBot(route.params.botId);
  const composer = useRef<ComposerHandle>(null);
  if (!bot) return <MissingBot skeleton={<ThreadSkeleton />} />;

  return (
    <Screen
      scroll={false}
      header={
        <ChatHeader bot={bot} onShowMessage={(messageId) => navigation.setParams({ messageId })} />
      }
      footer={<ChatFooter bot={bot} composer={composer} />}
    >
      <ReadAloudProvider>
        <Thread bot={bot} messageId={route.params.messageId} composer={composer} />
      </ReadAloudProvider>
    </Screen>
  );
}
