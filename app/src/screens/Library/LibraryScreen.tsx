import { useEffect } from 'react';
import { MissingBot } from '@/components/Bots/MissingBot';
import { OfflineLine } from '@/components/Connection/OfflineLine';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { Skeleton } from '@/components/ui/status/Skeleton';
import { useBot } from '@/hooks/useBot';
import type { AppScreenProps } from '@/navigation/types';
import { useAppDispatch } from '@/store/hooks';
import { sync } from '@/store/sync/syncThunks';
import { LibraryList } from './LibraryList';

export function LibraryScreen({ route, navigation }: AppScreenProps<'Library'>) {
  const bot = useBot(route.params.botId);
  const dispatch = useAppDispatch();

  // The server rewrites the memory after a reply has come, so the device may not have it yet.
  useEffect(() => void dispatch(sync()), [dispatch]);

  if (!bot) return <MissingBot skeleton={<Skeleton height={140} />} />;

  const header = (
    <>
      <Header title={bot.name} onBack={() => navigation.goBack()} />
      <OfflineLine />
    </>
  );

  return (
    <Screen scroll={false} header={header}>
      <LibraryList key={bot.id} bot={bot} />
    </Screen>
  );
}
