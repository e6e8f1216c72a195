import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/layout/ListRow';
import { ConfirmDialog } from '@/components/ui/overlays/ConfirmDialog';
import { useAction } from '@/hooks/useAction';
import { selectUnsentCount } from '@/store/chat/chatSelectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { outbox } from '@/store/outbox/outboxSlice';
import { signOut } from '@/store/session/sessionThunks';

export function SignOutRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unsent = useAppSelector(selectUnsentCount);
  const unsynced = useAppSelector(outbox.selectTotal);
  const warnings = [
    unsent > 0 && t('settings.signOut.unsent', { count: unsent }),
    unsynced > 0 && t('settings.signOut.unsynced', { count: unsynced }),
  ].filter(Boolean);
  const [isAsking, setAsking] = useState(false);
  const leaving = useAction(() => dispatch(signOut()));

  const ask = () => {
    leaving.clearError();
    setAsking(true);
  };

  return (
    <>
      <ListRow icon="log-out-outline" title={t('settings.signOut.action')} onPress={ask} />
      <ConfirmDialog
        visible={isAsking}
        title={t('settings.signOut.title')}
        message={warnings.join('\n\n') || t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.action')}
        loading={leaving.isRunning}
        error={leaving.error}
        onConfirm={leaving.run}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
