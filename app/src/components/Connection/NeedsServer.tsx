import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/status/Notice';
import { useAppSelector } from '@/store/hooks';
import { selectIsOffline } from '@/store/sync/syncSlice';

interface NeedsServerProps {
  to?: 'proceed' | 'save' | 'signIn' | 'join' | 'build' | 'addMaterial' | 'teach' | 'export';
}

/**
 * Says, while offline, that a form can't be sent. It locks nothing: what was typed stays, and the
 * server may be back before the next sync finds out.
 */
export function NeedsServer({ to = 'proceed' }: NeedsServerProps) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  return <Notice kind="offline" message={isOffline ? t(`common.needsServer.${to}`) : undefined} />;
}
