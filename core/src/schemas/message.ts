import { array, boolean, number, object, string, type InferType } from 'yup';
import { MAX_LENGTH } from '../limits.ts';
import {
  choice,
  count,
  instant,
  record,
  requiredText,
  requiredUuid,
  uuid,
} from '../validation/fields.ts';
import { pagingFields } from './list.ts';
import { ARTEFACT_TYPES } from './payloads.ts';
import { citationSchema } from './source.ts';

export const MESSAGE_ROLES = ['user', 'bot'] as const;
const MESSAGE_STATUSES = ['sending', 'sent', 'failed'] as const;

export type MessageRole = (typeof MESSAGE_ROLES)[number];
export type MessageStatus = (typeof MESSAGE_STATUSES)[number];

export const messageInputSchema = record({
  id: uuid(),
  botId: requiredUuid(),
  text: requiredText(MAX_LENGTH.message),
});

export const messageQuerySchema = record({ botId: requiredUuid(), ...pagingFields });

const artefactRequestSchema = object({
  artefactType: choice(ARTEFACT_TYPES).defined(),
  topic: string().defined(),
  questionCount: number(),
});

export const messageSchema = object({
  id: requiredUuid(),
  botId: requiredUuid(),
  userId: requiredUuid(),
  role: choice(MESSAGE_ROLES).defined(),
  text: string().defined(),
  /** A user's message is `sending` while the model answers it, and `failed` if it couldn't. */
  status: choice(MESSAGE_STATUSES).defined(),
  /** The message's place in its thread, given by the server. */
  seq: count(),
  /** On a reply: the message that it answers. */
  replyToId: uuid().nullable().defined(),
  /** On a reply: the user stopped it, and `text` is what had come by then. */
  stopped: boolean().defined(),
  /** On a user's message: the notice with which the provider declined it. */
  refusal: string().nullable().defined(),
  /** On a user's message: the artefact that it asks for. */
  request: artefactRequestSchema.nullable().defined(),
  /** On a reply: the artefact that it brought, while that exists. */
  artefactId: uuid().nullable().defined(),
  /** On a reply: the passages of the bot's material that it cites. */
  citations: array(citationSchema).defined(),
  createdAt: instant().defined(),
});

export type MessageInput = InferType<typeof messageInputSchema>;
export type MessageQuery = InferType<typeof messageQuerySchema>;
export type Message = InferType<typeof messageSchema>;
export type ArtefactRequest = InferType<typeof artefactRequestSchema>;
