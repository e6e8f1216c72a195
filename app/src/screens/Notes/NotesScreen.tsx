import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { NoteList } from '@/components/Notes/NoteList';
import { OfflineLine } from '@/components/OfflineLine';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useIsWide } from '@/hooks/useIsWide';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAppSelector } from '@/store/hooks';
import { selectNotes } from '@/store/notes/notesSlice';
import { useStyles } from './Notes.styles';
import { searchNotes } from './searchNotes';
import { useBotFilter } from './useBotFilter';

// More than these would crowd out the notes, so they stay in one row.
const MOST_WRAPPED_CHIPS = 15;

export function NotesScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const notes = useAppSelector(selectNotes);
  const { filters, chosen, choose } = useBotFilter(notes);
  const wrapsChips = useIsWide() && filters.length <= MOST_WRAPPED_CHIPS;
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const matches = useMemo(() => searchNotes(chosen.notes, query), [chosen.notes, query]);
  const hasNotes = notes.length > 0;
  const absence = hasNotes ? 'noMatch' : 'empty';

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
          <ScrollView
            horizontal
            role="radiogroup"
            aria-label={t('notes.filter')}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.chips, wrapsChips && styles.wrapped]}
          >
            {filters.map(({ key, label }) => (
              <Chip
                key={key}
                label={label}
                selected={key === chosen.key}
                onPress={() => choose(key)}
              />
            ))}
          </ScrollView>
        </View>
      )}
      <NoteList
        namesBots
        notes={matches}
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
