import { MissingBot } from '@/components/Bots/MissingBot';
import { STARTERS } from '@/config/starters';
import { useBot } from '@/hooks/useBot';
import type { AppScreenProps } from '@/navigation/types';
import { AboutLesson } from './AboutLesson';
import { BotForm } from './BotForm';
import { EditorSkeleton } from './EditorSkeleton';

export function BotEditorScreen({ route: { params }, navigation }: AppScreenProps<'BotEditor'>) {
  const bot = useBot(params?.botId);
  const starter = STARTERS.find((name) => name === params?.starter);

  if (params?.botId !== undefined && !bot) return <MissingBot skeleton={<EditorSkeleton />} />;
  if (bot?.readOnly) return <AboutLesson bot={bot} navigation={navigation} />;
  return <BotForm key={bot?.id} bot={bot} starter={starter} navigation={navigation} />;
}
