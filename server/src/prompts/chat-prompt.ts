import type { Message } from '@lorefinch/core';
import type { ModelMessage, ModelRequest } from '../model/language-model.ts';
import { tutorPrompt, type TutorBrief } from './tutor-prompt.ts';

/**
 * Drops the oldest messages until the prompt fits the budget. The system prompt and the newest
 * message always go whole, even where they alone exceed it.
 */
export function chatPrompt(
  brief: TutorBrief,
  conversation: Pick<Message, 'role' | 'text'>[],
  budgetChars: number,
): Pick<ModelRequest, 'system' | 'messages'> {
  const system = tutorPrompt(brief);
  const messages: ModelMessage[] = [];
  let size = system.length;
  for (const { role, text } of conversation.toReversed()) {
    size += text.length;
    if (size > budgetChars && messages.length > 0) break;
    messages.unshift({ role: role === 'bot' ? 'assistant' : 'user', text });
  }
  return { system, messages };
}
