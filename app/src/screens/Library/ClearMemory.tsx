import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NeedsServer } from '@/components/Connection/NeedsServer';
import { Button } from '@/components/ui/controls/Button';
import { ConfirmDialog } from '@/components/ui/overlays/ConfirmDialog';
import { useAction } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';
import { saveMemory } from '@/store/bots/botsThunks';
import { useAppDispatch } from '@/store/hooks';
import { useStyles } from './Library.styles';

export function ClearMemory({ botId }: { botId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isAsking, setAsking] = useState(false);
  const clear = useAction(async () => {
    await dispatch(saveMemory(botId, { memorySummary: '' }));
    showToast({ message: t('library.memory.cleared') });
  });
  const ask = () => {
    clear.clearError();
    setAsking(true);
  };

  return (
    <>
      <Button
        flush
        variant="link"
        icon="trash-outline"
        label={t('library.memory.clear')}
        onPress={ask}
        style={styles.atStart}
      />
      <ConfirmDialog
        notice={<NeedsServer />}
        visible={isAsking}
        title={t('library.memory.confirmClear.title')}
        message={t('library.memory.confirmClear.message')}
        confirmLabel={t('library.memory.confirmClear.confirm')}
        loading={clear.isRunning}
        error={clear.error}
        onConfirm={clear.run}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
