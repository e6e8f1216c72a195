import type { Bot } from '@lorefinch/core';
import { i18n } from './config';

/** The line under a bot's name, such as "A-Level · Visual". */
export function botTagline({ level, subject, style }: Pick<Bot, 'level' | 'subject' | 'style'>) {
  return `${level || subject} · ${i18n.t(`bots.styles.${style}.name`)}`;
}
