import type { ModelMessage } from './language-model.ts';

export interface WireMessage {
  role: 'system' | ModelMessage['role'];
  content: string;
}

const RESUMED = '(Our earlier messages are left out.)';

/**
 * Some chat templates accept only turns that alternate and open with the user's. A failed turn or
 * a trimmed context breaks that, so neighbours of one role are joined.
 */
export function toWireMessages(system: string, messages: ModelMessage[]): WireMessage[] {
  const turns: WireMessage[] = [];
  for (const { role, text } of messages) {
    if (text.trim() === '') continue;
    const previous = turns.at(-1);
    if (previous?.role === role) previous.content += `\n\n${text}`;
    else turns.push({ role, content: text });
  }
  if (turns[0]?.role !== 'user') turns.unshift({ role: 'user', content: RESUMED });
  return [{ role: 'system', content: system }, ...turns];
}
