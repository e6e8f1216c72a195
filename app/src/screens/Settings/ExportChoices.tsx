import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NeedsServer } from '@/components/Connection/NeedsServer';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Notice } from '@/components/ui/status/Notice';
import { Spinner } from '@/components/ui/status/Spinner';
import { useAction } from '@/hooks/useAction';
import { shareFile } from '@/services/sharing';
import { exportNotes, exportRecords } from '@/store/export/exportThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { outbox } from '@/store/outbox/outboxSlice';

const EXPORTS = {
  records: {
    icon: 'archive-outline',
    extension: 'json',
    mimeType: 'application/json',
    read: exportRecords,
  },
  notes: {
    icon: 'document-text-outline',
    extension: 'md',
    mimeType: 'text/markdown',
    read: exportNotes,
  },
} as const;

function ExportRow({ kind }: { kind: keyof typeof EXPORTS }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isEmpty, setEmpty] = useState(false);
  const { icon, extension, mimeType, read } = EXPORTS[kind];

  const { run, isRunning, error } = useAction(async () => {
    const text = await dispatch(read());
    setEmpty(text === null);
    if (text === null) return;
    const name = `${t(`settings.export.${kind}.file`)}.${extension}`;
    await shareFile({ name, mimeType, bytes: new TextEncoder().encode(text) });
  });

  return (
    <>
      <ListRow
        icon={icon}
        title={t(`settings.export.${kind}.title`)}
        subtitle={t(`settings.export.${kind}.about`)}
        aria-busy={isRunning}
        trailing={isRunning ? <Spinner /> : undefined}
        onPress={() => {
          if (!isRunning) run();
        }}
      />
      <Notice message={error} />
      {isEmpty && <Notice kind="info" message={t('settings.export.noNotes')} />}
    </>
  );
}

export function ExportChoices() {
  const { t } = useTranslation();
  const count = useAppSelector(outbox.selectTotal);
  return (
    <>
      <NeedsServer to="export" />
      <ListCard>
        <ExportRow kind="records" />
        <ExportRow kind="notes" />
      </ListCard>
      {count > 0 && <Notice kind="info" message={t('settings.export.unsynced', { count })} />}
    </>
  );
}
