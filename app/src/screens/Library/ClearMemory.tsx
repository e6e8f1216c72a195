import { useTranslation } from 'react-i18next';
import { NeedsServer } from '@/components/Connection/NeedsServer';
import { Button } from '@/components/ui/controls/Button';
import { ConfirmDialog } from '@/components/ui/overlays/ConfirmDialog';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useToast } from '@/hooks/useToast';
import { saveMemory } from '@/store/bots/botsThunks';
import { useAppDispatch } from '@/store/hooks';
import { useStyles } from './Library.styles';

export function ClearMemory({ botId }: { botId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const clear = useConfirmation(async () => {
    await dispatch(saveMemory(botId, { memorySummary: '' }));
    showToast({ message: t('library.memory.cleared') });
  });

  return (
    <>
      <Button
        flush
        variant="link"
        icon="trash-outline"
        label={t('library.memory.clear')}
        onPress={clear.ask}
        style={styles.atStart}
      />
      <ConfirmDialog
        {...clear.dialog}
        notice={<NeedsServer />}
        title={t('library.memory.confirmClear.title')}
        message={t('library.memory.confirmClear.message')}
        confirmLabel={t('library.memory.confirmClear.confirm')}
      />
    </>
  );
}
