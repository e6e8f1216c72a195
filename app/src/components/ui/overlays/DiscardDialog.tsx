import { useTranslation } from 'react-i18next';
import type { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  guard: ReturnType<typeof useLeaveGuard>;
  /** What would be lost, if there is more to say than "what you've entered". */
  message?: string;
  onDiscard?: () => void;
}

/** The question that a leave guard asks. */
export function DiscardDialog({ guard, message, onDiscard }: DiscardDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      visible={guard.isAsking}
      title={t('editor.discard.title')}
      message={message ?? t('editor.discard.message')}
      cancelLabel={t('editor.discard.cancel')}
      confirmLabel={t('editor.discard.confirm')}
      onCancel={guard.stay}
      onConfirm={() => {
        onDiscard?.();
        guard.leave();
      }}
    />
  );
}
