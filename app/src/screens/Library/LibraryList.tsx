import type { Artefact, ArtefactType, Bot } from '@lorefinch/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FilterChips } from '@/components/ui/controls/FilterChips';
import { List } from '@/components/ui/layout/List';
import { Notice } from '@/components/ui/status/Notice';
import { useCached } from '@/hooks/useCached';
import { useItemMenu } from '@/hooks/useItemMenu';
import { useReviewQuery } from '@/hooks/useReviewQuery';
import { selectArtefactsOfBot } from '@/store/artefacts/artefactsSlice';
import { useAppSelector } from '@/store/hooks';
import { readDueByArtefact } from '@/store/reviews/readQueue';
import { ArtefactMenu } from './ArtefactMenu';
import { ArtefactRow } from './ArtefactRow';
import { useStyles } from './Library.styles';
import { MemoryCard } from './MemoryCard';
import { NoArtefacts } from './NoArtefacts';

type Filter = ArtefactType | 'all' | 'shared';
const FILTERS: Filter[] = ['all', 'shared', 'quiz', 'flashcards', 'mindmap', 'summary', 'steps'];

const passes =
  (filter: Filter) =>
  ({ type, shared }: Artefact) =>
    filter === 'all' || filter === type || (filter === 'shared' && shared);

export function LibraryList({ bot }: { bot: Bot }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const reading = useCached('library', bot.id);
  const artefacts = useAppSelector((state) => selectArtefactsOfBot(state, bot.id));
  const due = useReviewQuery(useMemo(() => readDueByArtefact(bot.id), [bot.id]));
  const [wanted, setWanted] = useState<Filter>('all');
  const menu = useItemMenu<Artefact>();

  const all = reading.phase === 'read' ? artefacts : [];
  const filters = FILTERS.filter((filter) => all.some(passes(filter)));
  // Deleting the last of a type takes its filter away.
  const chosen = filters.includes(wanted) ? wanted : 'all';
  const shown = all.filter(passes(chosen));
  const labelOf = (filter: Filter) =>
    filter === 'shared' && bot.readOnly
      ? t('classwork.fromTeacher')
      : t(`library.filters.${filter}`);

  const isOwnLesson = bot.isLesson && !bot.readOnly;
  const header = (
    <View style={styles.listHeader}>
      {(!isOwnLesson || bot.memorySummary !== '') && <MemoryCard bot={bot} />}
      {isOwnLesson && <Notice kind="info" message={t('classwork.howToShare')} />}
      {filters.length > 0 && (
        <View style={styles.edgeToEdge}>
          <FilterChips
            label={t('library.filter')}
            filters={filters.map((key) => ({ key, label: labelOf(key) }))}
            chosen={chosen}
            onChoose={setWanted}
          />
        </View>
      )}
    </View>
  );

  return (
    <>
      <List
        label={t('library.title')}
        data={shown}
        renderItem={({ item, index }) => (
          <ArtefactRow
            artefact={item}
            dueCount={due?.find(({ artefactId }) => artefactId === item.id)?.count ?? 0}
            isFirst={index === 0}
            isLast={index === shown.length - 1}
            onMenu={menu.open}
          />
        )}
        header={header}
        empty={<NoArtefacts botId={bot.id} reading={reading} />}
      />
      {menu.item && <ArtefactMenu {...menu.props} artefact={menu.item} />}
    </>
  );
}
