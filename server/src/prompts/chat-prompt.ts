import type { Message } from '@lorefinch/core';
import type { ModelMessage, ModelRequest } from '../model/language-model.ts';
import { tutorPrompt, type TutorBrief } from './tutor-prompt.ts';

export type Conversation = Pick<Message, 'role' | 'text'>[];
export type Prompt = Pick<ModelRequest, 'system' | 'messages'>;

/**
 * Drops the oldest messages until the prompt fits the budget. The system prompt and the newest
 * message always go whole, even where they alone exceed it.
 */
export function withinBudget(
  system: string,
  conversation: Conversation,
  budgetChars: number,
): Prompt {
  const messages: ModelMessage[] = [];
  let size = system.length;
  for (const { role, text } of conversation.toReversed()) {
    size += text.length;
    if (size > budgetChars && messages.length > 0) break;
    messages.unshift({ role: role === 'bot' ? 'assistant' : 'user', text });
  }
  return { system, messages };
}

export const chatPrompt = (brief: TutorBrief, conversation: Conversation, budgetChars: number) =>
  withinBudget(tutorPrompt(brief), conversation, budgetChars);
