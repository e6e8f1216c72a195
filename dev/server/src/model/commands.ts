import { MISHAPS, type ScriptedReply } from './script.ts';

/** Words to type in a chat. Each gives the reply that takes the place of the usual `text`. */
export const COMMANDS = new Map<string, (text: string) => ScriptedReply>([
  ['/slow', (text) => ({ text, firstTokenMs: 4_000, chunkMs: 300 })],
  ['/think', (text) => ({ text: `<think>The learner must never see this.</think>\n\n${text}` })],
  ['/drop', () => MISHAPS.drop],
  ['/hang', () => MISHAPS.hang],
  ['/refuse', () => MISHAPS.refuse],
  ['/invalid', () => MISHAPS.invalidJson],
  ['/garbled', () => MISHAPS.garbled],
  ['/empty', () => MISHAPS.empty],
  ['/429', () => MISHAPS.rateLimited],
  ['/500', () => MISHAPS.serverError],
]);

export function obeyCommand(question: string, text: string): ScriptedReply {
  const commands = question.split(/\s+/).map((word) => COMMANDS.get(word));
  return commands.find(Boolean)?.(text) ?? { text };
}
