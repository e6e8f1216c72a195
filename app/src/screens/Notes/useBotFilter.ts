import type { Note } from '@lorefinch/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { selectBots } from '@/store/bots/botsSlice';
import { useAppSelector } from '@/store/hooks';

interface Filter {
  key: string;
  label: string;
  notes: Note[];
}

/** Offers each bot that has notes. When the chosen one has none left, all notes show again. */
export function useBotFilter(notes: Note[]) {
  const { t } = useTranslation();
  const bots = useAppSelector(selectBots);
  const [chosenKey, choose] = useState<string>();

  const filters = useMemo((): [Filter, ...Filter[]] => {
    const ofBots = new Map<string, Filter>(
      bots.map(({ id, name }) => [id, { key: id, label: name, notes: [] }]),
    );
    const ofDeleted: Filter = { key: 'deleted', label: t('notes.deletedBots'), notes: [] };
    const ofLeft: Filter = { key: 'left', label: t('notes.leftLessons'), notes: [] };
    for (const note of notes) {
      (note.botId ? (ofBots.get(note.botId) ?? ofLeft) : ofDeleted).notes.push(note);
    }
    return [
      { key: 'all', label: t('notes.all'), notes },
      ...[...ofBots.values(), ofLeft, ofDeleted].filter((filter) => filter.notes.length > 0),
    ];
  }, [bots, notes, t]);

  return { filters, chosen: filters.find(({ key }) => key === chosenKey) ?? filters[0], choose };
}
