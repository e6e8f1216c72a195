import { useEffect } from 'react';
import { MissingBot } from '@/components/Bots/MissingBot';
import { StatusHeader } from '@/components/Connection/StatusHeader';
import { Screen } from '@/components/ui/layout/Screen';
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

  if (!bot) return <MissingBot />;

  return (
    <Screen
      scroll={false}
      header={<StatusHeader title={bot.name} onBack={() => navigation.goBack()} />}
    >
      <LibraryList key={bot.id} bot={bot} />
    </Screen>
  );
}
