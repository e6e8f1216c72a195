import type { Note } from '@lorefinch/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AbsenceGate } from '@/components/Connection/AbsenceGate';
import { List } from '@/components/ui/layout/List';
import { CardSkeleton } from '@/components/ui/status/Skeleton';
import type { CacheReading } from '@/hooks/useCached';
import { useItemMenu } from '@/hooks/useItemMenu';
import { NoteCard } from './NoteCard';
import { NoteMenu, type NoteMenuProps } from './NoteMenu';

const NOTES_ON_A_SCREEN = 8;

interface NoteListProps extends Pick<NoteMenuProps, 'onShowSource'> {
  notes: Note[];
  reading: CacheReading;
  /** Says on each note which bot it belongs to. */
  namesBots?: boolean;
  header?: ReactElement;
  empty: ReactElement;
}

export function NoteList({
  notes,
  reading,
  namesBots = false,
  header,
  empty,
  onShowSource,
}: NoteListProps) {
  const { t } = useTranslation();
  const menu = useItemMenu<Note>();

  return (
    <>
      <List
        label={t('common.tabs.Notes')}
        data={reading.phase === 'read' ? notes : []}
        renderItem={({ item }) => <NoteCard note={item} namesBot={namesBots} onMenu={menu.open} />}
        initialNumToRender={NOTES_ON_A_SCREEN}
        header={header}
        empty={
          <AbsenceGate
            reading={reading}
            skeleton={<CardSkeleton />}
            failureTitle={t('notes.loadFailed')}
          >
            {empty}
          </AbsenceGate>
        }
      />
      {menu.item && <NoteMenu {...menu.props} note={menu.item} onShowSource={onShowSource} />}
    </>
  );
}
