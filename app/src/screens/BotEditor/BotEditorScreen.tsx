import { STARTERS } from '@/config/starters';
import { useBot } from '@/hooks/useBot';
import type { AppScreenProps } from '@/navigation/types';
import { BotForm } from './BotForm';
import { MissingBot } from './MissingBot';

export function BotEditorScreen({ route: { params }, navigation }: AppScreenProps<'BotEditor'>) {
  const bot = useBot(params?.botId);
  const starter = STARTERS.find((name) => name === params?.starter);

  if (params?.botId !== undefined && !bot)
    return <MissingBot onLeave={() => navigation.popToTop()} />;
  return <BotForm key={bot?.id} bot={bot} starter={starter} navigation={navigation} />;
}
