import { useTranslation } from 'react-i18next';
import { useAppSelector } from '@/store/hooks';
import { selectSetAside, selectWaiting } from '@/store/outbox/outboxSlice';
import { selectSyncFailure, selectIsOffline } from '@/store/sync/syncSlice';
import { QuietLine } from './QuietLine';
import { SetAsideChanges } from './SetAsideChanges';

/** Stands under a header, while the server is out of reach or a change can't get through to it. */
export function OfflineLine() {
  const setAside = useAppSelector(selectSetAside);
  return (
    <>
      <ConnectionLine />
      {setAside.length > 0 && <SetAsideChanges entries={setAside} />}
    </>
  );
}

function ConnectionLine() {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const failure = useAppSelector(selectSyncFailure);
  const count = useAppSelector((state) => selectWaiting(state).length);
  if (failure === 'storage') {
    return <QuietLine icon="file-tray-full-outline" message={t('common.diskFull')} />;
  }
  if (!isOffline && !(failure && count > 0)) return null;

  return (
    <QuietLine
      icon="cloud-offline-outline"
      message={t(isOffline ? 'common.offline' : 'common.waiting', { count })}
    />
  );
}
