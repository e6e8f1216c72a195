import { useTranslation } from 'react-i18next';
import { BotAvatar } from '@/components/Bots/BotAvatar';
import { MissingBot } from '@/components/Bots/MissingBot';
import { StatusHeader } from '@/components/Connection/StatusHeader';
import { Screen } from '@/components/ui/layout/Screen';
import { useBot } from '@/hooks/useBot';
import type { AppScreenProps } from '@/navigation/types';
import { BotHistory } from './BotHistory';

export function BotProgressScreen({ route, navigation }: AppScreenProps<'BotProgress'>) {
  const { t } = useTranslation();
  const bot = useBot(route.params.botId);
  if (!bot) return <MissingBot />;

  const header = (
    <StatusHeader
      title={bot.name}
      subtitle={t('common.tabs.Progress')}
      leading={<BotAvatar bot={bot} size={40} />}
      onBack={() => navigation.goBack()}
    />
  );

  return (
    <Screen scroll={false} header={header}>
      <BotHistory key={bot.id} bot={bot} />
    </Screen>
  );
}
