import { array, number, object, string, type InferType } from 'yup';
import { choice, day, instant, record, requiredUuid, uuid } from '../validation/fields.ts';
import { problem } from '../validation/problems.ts';
import { cardSchema, questionSchema } from './payloads.ts';

const rating = choice(['again', 'knew'] as const).defined(problem('required'));

export const reviewInputSchema = record({
  id: uuid(),
  itemId: requiredUuid(),
  rating,
  reviewedAt: instant().defined(problem('required')),
  /** The deck, which a card's first rating needs because it has no item yet. */
  artefactId: uuid(),
});

/** One rating. A miss in a quiz is an `again` under the attempt's id. */
const reviewEntrySchema = object({
  id: requiredUuid(),
  /** The user's day that it is credited to. */
  day: day().defined(),
  rating,
  at: instant().defined(),
});

/** A missed question or a studied card. Its id is `reviewItemId`'s. */
export const reviewItemSchema = object({
  id: requiredUuid(),
  botId: requiredUuid(),
  artefactId: requiredUuid(),
  kind: choice(['question', 'card'] as const).defined(),
  questionIndex: number().integer().nullable().defined(),
  cardId: uuid().nullable().defined(),
  /** Oldest first. */
  log: array(reviewEntrySchema).defined(),
  dueDay: day().defined(),
});

/** An item with all that it takes to ask it. */
export const reviewDetailSchema = reviewItemSchema.shape({
  /** The local midnight at which `dueDay` starts. */
  dueAt: instant().defined(),
  topic: string().defined(),
  question: questionSchema.nullable(),
  card: cardSchema.nullable(),
});

export type ReviewInput = InferType<typeof reviewInputSchema>;
export type ReviewRating = ReviewInput['rating'];
export type ReviewEntry = InferType<typeof reviewEntrySchema>;
export type ReviewItem = InferType<typeof reviewItemSchema>;
export type ReviewDetail = InferType<typeof reviewDetailSchema>;
