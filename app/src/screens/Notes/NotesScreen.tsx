import { useCallback, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfflineLine } from '@/components/Connection/OfflineLine';
import { NoteList } from '@/components/Notes/NoteList';
import { FilterChips } from '@/components/ui/controls/FilterChips';
import { SearchField } from '@/components/ui/fields/SearchField';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { EmptyState } from '@/components/ui/status/EmptyState';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectNotes, selectNotesPhase } from '@/store/notes/notesSlice';
import { loadNotes } from '@/store/notes/notesThunks';
import { useStyles } from './Notes.styles';
import { searchNotes } from './searchNotes';
import { useBotFilter } from './useBotFilter';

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

  const header = (
    <>
      <Header large title={t('common.tabs.Notes')} />
      <OfflineLine />
    </>
  );

  return (
    <Screen scroll={false} header={header}>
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
        reading={{ phase, retry: load }}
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
