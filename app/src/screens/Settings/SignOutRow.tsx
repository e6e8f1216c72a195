import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/layout/ListRow';
import { ConfirmDialog } from '@/components/ui/overlays/ConfirmDialog';
import { useConfirmation } from '@/hooks/useConfirmation';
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
  const leaving = useConfirmation(() => dispatch(signOut()));

  return (
    <>
      <ListRow icon="log-out-outline" title={t('settings.signOut.action')} onPress={leaving.ask} />
      <ConfirmDialog
        {...leaving.dialog}
        title={t('settings.signOut.title')}
        message={warnings.join('\n\n') || t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.action')}
      />
    </>
  );
}
