import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListRow } from '@/components/ListRow';
import { useAction } from '@/hooks/useAction';
import { selectUnsentCount } from '@/store/chat/chatSelectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { signOut } from '@/store/session/sessionThunks';

export function SignOutRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const count = useAppSelector(selectUnsentCount);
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
        message={
          count > 0 ? t('settings.signOut.unsent', { count }) : t('settings.signOut.message')
        }
        confirmLabel={t('settings.signOut.action')}
        loading={leaving.isRunning}
        error={leaving.error}
        onConfirm={leaving.run}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
