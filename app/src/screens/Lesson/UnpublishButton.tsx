import type { Bot } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { NeedsServer } from '@/components/Connection/NeedsServer';
import { Button } from '@/components/ui/controls/Button';
import { ConfirmDialog } from '@/components/ui/overlays/ConfirmDialog';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useAppDispatch } from '@/store/hooks';
import { setPublished } from '@/store/lessons/lessonsThunks';

export function UnpublishButton({ bot }: { bot: Bot }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unpublishing = useConfirmation(() => dispatch(setPublished(bot.id, false)));

  return (
    <>
      <Button variant="tint" label={t('lesson.unpublish')} onPress={unpublishing.ask} />
      <ConfirmDialog
        {...unpublishing.dialog}
        notice={<NeedsServer />}
        title={t('lesson.unpublishing.title', { name: bot.name })}
        message={t('lesson.unpublishing.message')}
        confirmLabel={t('lesson.unpublish')}
      />
    </>
  );
}
