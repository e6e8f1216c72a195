import { useTranslation } from 'react-i18next';
import { BotAvatar } from '@/components/BotAvatar';
import { Header } from '@/components/Header';
import { MissingBot } from '@/components/MissingBot';
import { OfflineLine } from '@/components/OfflineLine';
import { CardSkeleton } from '@/components/Progress/Unread';
import { Screen } from '@/components/Screen';
import { useBot } from '@/hooks/useBot';
import type { AppScreenProps } from '@/navigation/types';
import { BotHistory } from './BotHistory';

export function BotProgressScreen({ route, navigation }: AppScreenProps<'BotProgress'>) {
  const { t } = useTranslation();
  const bot = useBot(route.params.botId);
  if (!bot) return <MissingBot skeleton={<CardSkeleton />} />;

  const header = (
    <>
      <Header
        title={bot.name}
        subtitle={t('common.tabs.Progress')}
        leading={<BotAvatar bot={bot} size={40} />}
        onBack={() => navigation.goBack()}
      />
      <OfflineLine />
    </>
  );

  return (
    <Screen scroll={false} header={header}>
      <BotHistory key={bot.id} bot={bot} />
    </Screen>
  );
}
