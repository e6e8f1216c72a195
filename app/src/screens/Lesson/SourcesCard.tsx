import { useTranslation } from 'react-i18next';
import { MaterialCard } from '@/components/Sources/MaterialCard';
import { useMaterial } from '@/components/Sources/useMaterial';
import { ConfirmDialog } from '@/components/ui/overlays/ConfirmDialog';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

/** A bot's material, for a screen that has no form of its own to guard. */
export function SourcesCard({ botId }: { botId: string }) {
  const { t } = useTranslation();
  const material = useMaterial(botId);
  const guard = useLeaveGuard(material.hasUnsent);
  return (
    <>
      <MaterialCard material={material} />
      <ConfirmDialog
        visible={guard.isAsking}
        title={t('sources.leave.title')}
        message={t('sources.leave.message')}
        cancelLabel={t('sources.leave.cancel')}
        confirmLabel={t('sources.leave.confirm')}
        onCancel={guard.stay}
        onConfirm={guard.leave}
      />
    </>
  );
}
