import type { Bot } from '@lorefinch/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NeedsServer } from '@/components/Connection/NeedsServer';
import { Button } from '@/components/ui/controls/Button';
import { ConfirmDialog } from '@/components/ui/overlays/ConfirmDialog';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/store/hooks';
import { setPublished } from '@/store/lessons/lessonsThunks';

export function UnpublishButton({ bot }: { bot: Bot }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isAsking, setAsking] = useState(false);
  const unpublishing = useAction(() => dispatch(setPublished(bot.id, false)));

  const ask = () => {
    unpublishing.clearError();
    setAsking(true);
  };

  return (
    <>
      <Button variant="tint" label={t('lesson.unpublish')} onPress={ask} />
      <ConfirmDialog
        notice={<NeedsServer />}
        visible={isAsking}
        title={t('lesson.unpublishing.title', { name: bot.name })}
        message={t('lesson.unpublishing.message')}
        confirmLabel={t('lesson.unpublish')}
        loading={unpublishing.isRunning}
        error={unpublishing.error}
        onConfirm={unpublishing.run}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
