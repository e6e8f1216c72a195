/** Longest text of each kind, in characters as people see them. */
export const MAX_LENGTH = {
  email: 254,
  password: 128,
  goal: 500,
  botName: 60,
  subject: 60,
  level: 40,
  botGoals: 500,
  instructions: 2_000,
  memory: 1_500,
  message: 16_000,
  note: 50_000,
  /** All of one bot's source material. */
  material: 5_000_000,
  search: 200,
  topic: 200,
  title: 200,
  /** A question, an explanation, a side of a card or a step. */
  artefactPassage: 8_000,
  /** An option, a step's title or a node of a mind map. */
  artefactPhrase: 1_000,
} as const;

export const MAX_ITEMS = {
  questions: 20,
  cards: 500,
  steps: 50,
  branches: 30,
  nodes: 300,
} as const;

export const QUIZ_OPTIONS = 4;
export const QUESTION_COUNT = { min: 5, max: MAX_ITEMS.questions, usual: 10 } as const;
export const TIMER_SECONDS = { min: 30, max: 120 } as const;

/** How many levels a mind map may have below its root. */
export const MIND_MAP_LEVELS = 3;

export const MIN_PASSWORD_LENGTH = 8;
export const RESET_CODE_DIGITS = 6;
export const RESET_CODE_MINUTES = 10;

export const MAX_JSON_BYTES = 2 * 1024 * 1024;
export const MAX_FILE_BYTES = 25 * 1024 * 1024;
export const MAX_FILE_PAGES = 1_000;
export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

/** How many of a thread's latest messages the model is given. */
export const CONTEXT_MESSAGES = 20;

/** A bot's memory is rewritten after this many messages, counting both sides. */
export const MEMORY_EVERY_MESSAGES = 20;

export const DAILY_AI_CALLS = { free: 30, paid: 500 } as const;
