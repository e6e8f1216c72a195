import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FirstSyncGate } from '@/components/Connection/FirstSyncGate';
import { StatusHeader } from '@/components/Connection/StatusHeader';
import { Screen } from '@/components/ui/layout/Screen';
import { selectBots } from '@/store/bots/botsSlice';
import { useAppSelector } from '@/store/hooks';
import { BotList, type BotListProps } from './BotList';
import { BotListSkeleton } from './BotListSkeleton';
import { NoBots } from './NoBots';
import { ReviewBanner } from './ReviewBanner';
import { StreakBadge } from './StreakBadge';

interface HomePaneProps extends Omit<BotListProps, 'bots'> {
  /** Stands under the title. */
  news?: ReactNode;
}

/** All of Home. It fills a phone's screen, and is the sidebar of a wide window. */
export function HomePane({ news, ...props }: HomePaneProps) {
  const { t } = useTranslation();
  const bots = useAppSelector(selectBots);
  const isEmpty = bots.length === 0;

  const header = (
    <>
      <StatusHeader large title={t('home.title')} trailing={<StreakBadge />} />
      {news}
      <ReviewBanner />
    </>
  );

  return (
    <Screen header={header} scroll={isEmpty} narrow={isEmpty}>
      {isEmpty ? (
        <FirstSyncGate skeleton={<BotListSkeleton />} failureTitle={t('home.loadFailed')}>
          <NoBots />
        </FirstSyncGate>
      ) : (
        <BotList {...props} bots={bots} />
      )}
    </Screen>
  );
}
