import type { Note } from '@lorefinch/core';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList } from 'react-native';
import { FirstSyncGate } from '@/components/Connection/FirstSyncGate';
import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/status/EmptyState';
import { useBottomInset } from '@/hooks/useBottomInset';
import type { NotesPhase } from '@/store/notes/notesSlice';
import { makeStyles, space, useTheme } from '@/theme';
import { NoteCard } from './NoteCard';
import { NoteMenu, type NoteMenuProps } from './NoteMenu';

const SCREENS_OF_NOTES_KEPT = 7;
const NOTES_ON_A_SCREEN = 8;

interface NoteListProps extends Pick<NoteMenuProps, 'onShowSource'> {
  notes: Note[];
  reading: { phase: NotesPhase; retry: () => void };
  /** Says on each note which bot it belongs to. */
  namesBots?: boolean;
  header?: ReactElement;
  empty: ReactElement;
}

export function NoteList({
  notes,
  reading: { phase, retry },
  namesBots = false,
  header,
  empty,
  onShowSource,
}: NoteListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const paddingBottom = useBottomInset() + space.xs;
  const [menu, setMenu] = useState<{ note: Note; visible: boolean }>();
  const showMenu = useCallback((note: Note) => setMenu({ note, visible: true }), []);

  const spinner = (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.brandText}
      style={styles.spinner}
    />
  );
  const inPlaceOfNotes = {
    unread: spinner,
    reading: spinner,
    readingOlder: spinner,
    read: (
      <FirstSyncGate skeleton={spinner} failureTitle={t('notes.loadFailed.title')}>
        {empty}
      </FirstSyncGate>
    ),
    failed: (
      <EmptyState
        icon="alert-circle-outline"
        title={t('notes.loadFailed.title')}
        message={t('notes.loadFailed.message')}
      >
        <Button small label={t('common.tryAgain')} onPress={retry} />
      </EmptyState>
    ),
  };

  return (
    <>
      <FlatList
        role="list"
        aria-label={t('common.tabs.Notes')}
        data={phase === 'read' || phase === 'readingOlder' ? notes : []}
        renderItem={({ item }) => <NoteCard note={item} namesBot={namesBots} onMenu={showMenu} />}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={inPlaceOfNotes[phase]}
        initialNumToRender={NOTES_ON_A_SCREEN}
        windowSize={SCREENS_OF_NOTES_KEPT}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, { paddingBottom }]}
      />
      {menu && (
        <NoteMenu
          {...menu}
          onClose={() => setMenu({ ...menu, visible: false })}
          onShowSource={onShowSource}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(() => ({
  list: { flexGrow: 1, paddingHorizontal: space.gutter, paddingTop: space.xs },
  header: { paddingBottom: space.md },
  spinner: { padding: space.xxl },
}));
