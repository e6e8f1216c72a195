import { useEffect } from 'react';
import { useBot } from '@/hooks/useBot';
import { lazyScreen } from './lazyScreen';
import type { AppScreenProps } from './types';

const ChatScreen = lazyScreen<AppScreenProps<'Chat'>>((screens) => screens.ChatScreen);

export const preloadChat = ChatScreen.preload;

export function ChatRoute({ route, navigation }: AppScreenProps<'Chat'>) {
  const { botId } = route.params;
  const title = useBot(botId)?.name;

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  // A link can change the bot of an open chat, and nothing of the old one may carry over.
  return <ChatScreen key={botId} route={route} navigation={navigation} />;
}
