import { COURSES } from './courses.ts';
import type { ReceivedRequest } from './received-request.ts';
import type { ScriptedReply } from './script.ts';

export const asksForMemory = ({ system }: ReceivedRequest) =>
  /^Task: rewrite memory$/m.test(system);

/** Notes on the learner, made from the lessons that the request mentions. */
export function remember({ messages }: ReceivedRequest): ScriptedReply {
  const studied = COURSES.filter(({ topic }) =>
    messages.some(({ content }) => topic.test(content)),
  );
  const topics = new Intl.ListFormat('en').format(studied.map(({ title }) => title));
  return {
    text: topics
      ? `Has been studying ${topics}. Follows worked examples well. Next: practice questions without hints.`
      : 'Is still exploring the subject. Next: choose a first topic to study in depth.',
  };
}
