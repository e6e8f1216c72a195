import { openDatabaseAsync } from 'expo-sqlite';
import { openAlone } from './databaseLock';
import { DeviceCache } from './deviceCache';
import { keepAlive } from './keepAlive';

const DATABASE_NAME = 'lorefinch.db';

function beginOpening() {
  let tell: (mustWait: boolean) => void;
  const mustWait = new Promise<boolean>((resolve) => (tell = resolve));
  const connection = openAlone(
    () => {
      tell(false);
      return openDatabaseAsync(DATABASE_NAME);
    },
    () => tell(true),
  );
  // The failure itself goes to whoever asks for the cache.
  connection.catch(() => tell(false));
  return { mustWait, connection };
}

let opening: ReturnType<typeof beginOpening> | undefined;
const currentOpening = () => (opening ??= beginOpening());

/** Resolves once the database's thread is starting, or is known to have to wait for another tab. */
export const startDatabase = (): Promise<unknown> => currentOpening().mustWait;

export async function openDeviceCache(onWaiting: () => void): Promise<DeviceCache> {
  const { mustWait, connection } = currentOpening();
  if (await mustWait) onWaiting();
  keepAlive(await connection);
  return DeviceCache.open(await connection);
}
