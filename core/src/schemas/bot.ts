import { boolean, object, string, type InferType } from 'yup';
import { MAX_LENGTH } from '../limits.ts';
import {
  choice,
  flag,
  instant,
  patterned,
  record,
  requiredText,
  requiredUuid,
  text,
  uuid,
} from '../validation/fields.ts';
import { problem } from '../validation/problems.ts';

export const BOT_STYLES = ['simple', 'detailed', 'visual', 'quiz'] as const;

/** The colours that the editor offers, each readable under white. */
export const BOT_COLOURS = [
  '#0B7F5B',
  '#2563EB',
  '#D12F6A',
  '#B45309',
  '#6A4DFF',
  '#0E7490',
] as const;

/** Ionicons names. */
export const BOT_ICONS = [
  'school',
  'leaf',
  'calculator',
  'flask',
  'planet',
  'magnet',
  'earth',
  'language',
  'book',
  'hourglass',
  'trending-up',
  'briefcase',
  'code-slash',
  'hardware-chip',
  'construct',
  'medkit',
  'body',
  'people',
  'color-palette',
  'musical-notes',
  'film',
  'football',
  'restaurant',
  'bulb',
] as const;

export type BotStyle = (typeof BOT_STYLES)[number];
export type BotIcon = (typeof BOT_ICONS)[number];

const name = requiredText(MAX_LENGTH.botName);
const subject = requiredText(MAX_LENGTH.subject);
const style = choice(BOT_STYLES);
const level = text(MAX_LENGTH.level);
const goals = text(MAX_LENGTH.botGoals);
const instructions = text(MAX_LENGTH.instructions);
const colour = patterned(/^#[\da-f]{6}$/i, 'a colour such as #2563EB');
const icon = choice(BOT_ICONS);

export const botInputSchema = record({
  id: uuid(),
  name,
  subject,
  style: style.defined(problem('required')),
  level: level.default(''),
  goals: goals.default(''),
  instructions: instructions.default(''),
  colour: colour.default(BOT_COLOURS[0]),
  icon: icon.default(BOT_ICONS[0]),
  hintsFirst: flag(),
});

export const botPatchSchema = record({
  name: name.optional(),
  subject: subject.optional(),
  style,
  level,
  goals,
  instructions,
  colour,
  icon,
  hintsFirst: flag(),
});

/** An empty text clears the memory. */
export const memoryInputSchema = record({
  memorySummary: text(MAX_LENGTH.memory).defined(problem('required')),
});

/**
 * A bot as one user sees it: `memorySummary`, `lastUsedAt` and `readOnly` are that user's own. A
 * member of a lesson gets empty `instructions` and no `joinCode`.
 */
export const botSchema = object({
  id: requiredUuid(),
  ownerId: requiredUuid(),
  name,
  subject,
  level: level.defined(),
  style: style.defined(),
  goals: goals.defined(),
  instructions: instructions.defined(),
  colour: colour.defined(),
  icon: icon.defined(),
  /** The bot guides with hints before it gives an answer. A learner's own bot ignores it. */
  hintsFirst: boolean().defined(),
  /** True from its first publishing on. */
  isLesson: boolean().defined(),
  joinCode: string().nullable().defined(),
  published: boolean().defined(),
  readOnly: boolean().defined(),
  memorySummary: string().defined(),
  createdAt: instant().defined(),
  lastUsedAt: instant().defined(),
});

export type BotInput = InferType<typeof botInputSchema>;
export type BotPatch = InferType<typeof botPatchSchema>;
export type MemoryInput = InferType<typeof memoryInputSchema>;
export type Bot = InferType<typeof botSchema>;
