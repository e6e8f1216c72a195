import type { Bot, Note } from '@lorefinch/core';
import { lightFormat } from 'date-fns/lightFormat';
import { i18n } from '@/i18n/config';

const asHeading = (name: string) => name.replace(/\s+/g, ' ').replace(/[\\`*_[\]<>#&~$]/g, '\\$&');

/** A section for each bot that has notes. A note's text is Markdown already, and stays as it is. */
export function notesMarkdown(notes: Note[], bots: Bot[]): string {
  const botIds = new Set<string | null>(bots.map(({ id }) => id));
  const groups = [
    ...bots
      .map(({ id, name }) => ({ name, own: notes.filter(({ botId }) => botId === id) }))
      .sort((a, b) => a.name.localeCompare(b.name)),
    { name: i18n.t('notes.deletedBots'), own: notes.filter(({ botId }) => !botIds.has(botId)) },
  ];
  const sections = groups
    .filter(({ own }) => own.length > 0)
    .flatMap(({ name, own }) => [
      `## ${asHeading(name)}`,
      ...own.map(
        ({ createdAt, text }) => `### ${lightFormat(createdAt, 'yyyy-MM-dd HH:mm')}\n\n${text}`,
      ),
    ]);
  return `${[`# ${i18n.t('settings.export.notes.file')}`, ...sections].join('\n\n')}\n`;
}
