import { boolean, object, string, type InferType } from 'yup';
import { CONTEXT_MESSAGES, MAX_LENGTH, QUESTION_COUNT } from '../limits.ts';
import {
  choice,
  flag,
  listOf,
  rawString,
  record,
  requiredText,
  text,
  uuid,
  wholeNumber,
} from '../validation/fields.ts';
import { problem } from '../validation/problems.ts';
import { artefactSchema, type Artefact } from './artefact.ts';
import type { ApiErrorBody } from './error.ts';
import { MESSAGE_ROLES, messageSchema } from './message.ts';
import { ARTEFACT_TYPES, type Question } from './payloads.ts';
import { streakSchema, usageSchema } from './progress.ts';

const userText = requiredText(MAX_LENGTH.message);

const turnMessage = record({
  id: uuid(),
  role: choice(MESSAGE_ROLES).defined(problem('required')),
  // A reply that a client sends back may be longer than anything a user can type.
  text: rawString()
    .defined(problem('required'))
    .when('role', { is: 'user', then: () => userText }),
});

const isFromBot = (message: unknown) =>
  typeof message === 'object' && message !== null && 'role' in message && message.role === 'bot';

/** The last message is the new one. The model's context comes from the server's own record. */
export const chatRequestSchema = record({
  messages: listOf(turnMessage, 1, CONTEXT_MESSAGES).test(
    'last',
    problem('wrong_type', "a list that ends with the user's new message"),
    (messages) => !isFromBot(messages.at(-1)),
  ),
  /** Asks for a new reply to the thread's last user message, which is sent again with its id. */
  regenerate: flag(),
  artefactType: choice(ARTEFACT_TYPES),
  topic: text(MAX_LENGTH.topic),
  questionCount: wholeNumber(QUESTION_COUNT.min, QUESTION_COUNT.max),
});

const turnFields = {
  userMessage: messageSchema.defined(),
  usage: usageSchema.defined(),
  streak: streakSchema.defined(),
};

export const chatReplySchema = object({
  ...turnFields,
  reply: messageSchema.defined(),
  artefact: artefactSchema.optional().default(undefined),
});

export const chatRefusalSchema = object({
  ...turnFields,
  refusal: boolean().isTrue().defined(),
  text: string().defined(),
});

export type ChatRequest = InferType<typeof chatRequestSchema>;
export type ChatReply = Omit<InferType<typeof chatReplySchema>, 'artefact'> & {
  artefact?: Artefact;
};
export type ChatRefusal = InferType<typeof chatRefusalSchema>;
export type ChatAnswer = ChatReply | ChatRefusal;

/** A question that has been stored in its quiz. */
export interface QuestionArrival {
  artefactId: string;
  index: number;
  question: Question;
}

/** The server-sent events of a streamed turn. */
export type ChatEvent =
  | { event: 'delta'; data: { text: string } }
  | { event: 'question'; data: QuestionArrival }
  | { event: 'done'; data: ChatAnswer }
  | { event: 'error'; data: ApiErrorBody };
