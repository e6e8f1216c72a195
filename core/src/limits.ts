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
  search: 200,
} as const;

export const MIN_PASSWORD_LENGTH = 8;
export const RESET_CODE_DIGITS = 6;
export const RESET_CODE_MINUTES = 10;

export const MAX_JSON_BYTES = 2 * 1024 * 1024;
export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

/** How many of a thread's latest messages the model is given. */
export const CONTEXT_MESSAGES = 20;

/** A bot's memory is rewritten after this many messages, counting both sides. */
export const MEMORY_EVERY_MESSAGES = 20;

export const DAILY_AI_CALLS = { free: 30, paid: 500 } as const;
