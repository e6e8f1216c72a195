// In the app, `export *` runs a module at launch, and a named export only when it is first used.
// So a module that is slow to run, as building schemas is, has its values named.
export { diagramLines, parseDiagram } from './diagram/index.ts';
export type * from './diagram/index.ts';
export * from './limits.ts';
export * from './rules/days.ts';
export * from './rules/grade.ts';
export * from './rules/quiz-figures.ts';
export * from './rules/streak.ts';
export * from './rules/topics.ts';
export {
  PLANS,
  ROLES,
  THEME_CHOICES,
  accountDeletionSchema,
  passwordChangeSchema,
  resetConfirmSchema,
  resetRequestSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
  userPatchSchema,
  userSchema,
} from './schemas/account.ts';
export type * from './schemas/account.ts';
export {
  artefactInputSchema,
  artefactPatchSchema,
  artefactQuerySchema,
  artefactSchema,
} from './schemas/artefact.ts';
export type * from './schemas/artefact.ts';
export {
  attemptInputSchema,
  attemptQuerySchema,
  attemptSchema,
  regradedSchema,
  reportId,
  reportParamsSchema,
  reportQuerySchema,
  reportSchema,
} from './schemas/attempt.ts';
export type * from './schemas/attempt.ts';
export {
  BOT_COLOURS,
  BOT_ICONS,
  BOT_STYLES,
  botInputSchema,
  botPatchSchema,
  botSchema,
  memoryInputSchema,
} from './schemas/bot.ts';
export type * from './schemas/bot.ts';
export { chatRefusalSchema, chatReplySchema, chatRequestSchema } from './schemas/chat.ts';
export type * from './schemas/chat.ts';
export { ERROR_STATUS } from './schemas/error.ts';
export type * from './schemas/error.ts';
export {
  JOIN_CODE_ALPHABET,
  JOIN_CODE_LENGTH,
  MIN_STUDENTS_FOR_FIGURES,
  joinInputSchema,
  lessonPreviewSchema,
  lessonStatsSchema,
} from './schemas/lesson.ts';
export type * from './schemas/lesson.ts';
export { BAD_CURSOR, pageOf, pageQuerySchema, type Page, type PageQuery } from './schemas/list.ts';
export {
  MESSAGE_ROLES,
  messageInputSchema,
  messageQuerySchema,
  messageSchema,
} from './schemas/message.ts';
export type * from './schemas/message.ts';
export {
  noteDeletionSchema,
  noteInputSchema,
  notePatchSchema,
  noteQuerySchema,
  noteSchema,
} from './schemas/note.ts';
export type * from './schemas/note.ts';
export { idParamsSchema } from './schemas/params.ts';
export type * from './schemas/params.ts';
export {
  ARTEFACT_TYPES,
  PAYLOAD_SCHEMAS,
  cardSchema,
  questionSchema,
  stepSchema,
} from './schemas/payloads.ts';
export type * from './schemas/payloads.ts';
export {
  PROGRESS_DAYS,
  progressSchema,
  streakSchema,
  studyDaySchema,
  studyInputSchema,
  usageSchema,
} from './schemas/progress.ts';
export type * from './schemas/progress.ts';
export { reviewDetailSchema, reviewInputSchema, reviewItemSchema } from './schemas/review.ts';
export type * from './schemas/review.ts';
export {
  REFUSAL_REASONS,
  citationSchema,
  pastedSourceInputSchema,
  sourceParamsSchema,
  sourceSchema,
} from './schemas/source.ts';
export type * from './schemas/source.ts';
export { RECORD_KINDS, syncPageSchema, syncQuerySchema } from './schemas/sync.ts';
export type * from './schemas/sync.ts';
export * from './text/blank.ts';
export * from './text/citation-marks.ts';
export { clip, isLongerThan, lengthOf } from './text/length.ts';
export * from './text/search.ts';
export { clipAtSentence } from './text/sentences.ts';
export * from './text/server-lines.ts';
export { text as textField } from './validation/fields.ts';
export { parseInput } from './validation/parse.ts';
export type * from './validation/parse.ts';
export { describeProblem, problem, readProblem } from './validation/problems.ts';
export type * from './validation/problems.ts';
