import { MissingBot } from '@/components/MissingBot';
import { Screen } from '@/components/Screen';
import { useBot } from '@/hooks/useBot';
import type { AppScreenProps } from '@/navigation/types';
import { ChatHeader } from './ChatHeader';
import { Composer } from './Composer';
import { Thread } from './Thread';
import { ThreadSkeleton } from './ThreadSkeleton';

export function ChatScreen({ route }: AppScreenProps<'Chat'>) {
  const bot = useBot(route.params.botId);
  if (!bot) return <MissingBot skeleton={<ThreadSkeleton />} />;

  return (
    <Screen scroll={false} header={<ChatHeader bot={bot} />} footer={<Composer botId={bot.id} />}>
      <Thread bot={bot} />
    </Screen>
  );
}
