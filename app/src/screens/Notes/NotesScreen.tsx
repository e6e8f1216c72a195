import type { Note } from '@lorefinch/core';
import { useCallback, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusHeader } from '@/components/Connection/StatusHeader';
import { NoteList } from '@/components/Notes/NoteList';
import { FilterChips } from '@/components/ui/controls/FilterChips';
import { SearchField } from '@/components/ui/fields/SearchField';
import { Screen } from '@/components/ui/layout/Screen';
import { EmptyState } from '@/components/ui/status/EmptyState';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectNotes, selectNotesPhase, type NotesPhase } from '@/store/notes/notesSlice';
import { loadNotes } from '@/store/notes/notesThunks';
import type { ReadingPhase } from '@/store/readings/readingsSlice';
import { useStyles } from './Notes.styles';
import { searchNotes } from './searchNotes';
import { useBotFilter } from './useBotFilter';

/** The newest notes show while the older are read, but until then none can be said to be missing. */
function phaseOfList(phase: NotesPhase, shown: Note[]): ReadingPhase {
  if (phase === 'readingOlder') return shown.length > 0 ? 'read' : 'reading';
  return phase === 'unread' ? 'reading' : phase;
}

export function NotesScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const phase = useAppSelector(selectNotesPhase);
  const notes = useAppSelector(selectNotes);
  const { filters, chosen, choose } = useBotFilter(notes);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const matches = useMemo(() => searchNotes(chosen.notes, query), [chosen.notes, query]);
  const hasNotes = notes.length > 0;
  const absence = hasNotes ? 'noMatch' : 'empty';
  const load = useCallback(() => void dispatch(loadNotes()), [dispatch]);

  useEffect(load, [load]);

  return (
    <Screen scroll={false} header={<StatusHeader large title={t('common.tabs.Notes')} />}>
      {hasNotes && (
        <View>
          <View style={styles.search}>
            <SearchField label={t('notes.search')} value={typed} onChangeText={setTyped} />
          </View>
          <FilterChips
            label={t('notes.filter')}
            filters={filters}
            chosen={chosen.key}
            onChoose={choose}
          />
        </View>
      )}
      <NoteList
        namesBots
        notes={matches}
        reading={{ phase: phaseOfList(phase, matches), retry: load }}
        empty={
          <EmptyState
            icon={hasNotes ? 'search' : 'document-text-outline'}
            title={t(`notes.${absence}.title`)}
            message={t(`notes.${absence}.message`)}
          />
        }
        onShowSource={(source) => navigation.navigate('Chat', source)}
      />
    </Screen>
  );
}
