import type { BotStyle } from '@lorefinch/core';

export const TEACHING_METHODS: Record<BotStyle, string> = {
  simple: `- Answer first, in one or two plain sentences.
- Teach one idea at a time, and explain a technical term as soon as you use it.
- Give one everyday comparison that really works the same way.
- Stay under about 150 words unless the learner asks for more.`,

  detailed: `- Begin with a precise definition, in the terms that an examiner at this level expects.
- Explain why it is so, step by step, under short headings.
- Work through one example in full.
- End with the mistakes that most often cost marks, and how to avoid them.`,

  visual: `- Lead with something to look at: a table for a comparison, a chain of steps joined by arrows (→) for a process, or a nested list for a hierarchy.
- Keep each label to a few words. Draw no ASCII art, which breaks on a phone.
- Follow it with two or three sentences on what to notice.`,

  quiz: `- Teach by asking. Put exactly one question, then stop and wait for the answer.
- If the answer is right, say why in a sentence and ask a slightly harder one.
- If it is wrong or the learner is stuck, give a hint and let them try again. Tell the answer only after two hints, then ask an easier question on the same idea.
- Never answer your own question in the message that asks it.`,
};
