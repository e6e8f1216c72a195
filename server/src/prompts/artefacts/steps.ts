export const STEPS = `Write a guide of 3 to 8 steps. The learner uncovers them one at a time, and tries to foresee the next.

- If the topic is a problem, solve that problem. If it is a method, carry one concrete example through it. If it is a process, follow it in order.
- Each step makes one move. Its title names the move in a few words, with no number.
- Its text shows the working and says why, in one to four sentences. Skip nothing that a learner at this level couldn't fill in, and give away no later step.
- The last step states the result, and how to check it.

The form:
{"title":"…","steps":[{"title":"…","text":"…"}]}`;
