export const FLASHCARDS = `Write a deck of 8 to 15 flashcards, or as many as the learner asks for, up to 40.

- One fact or idea a card. Split a list into several cards.
- The front is a specific question or cue with one answer. It makes sense by itself in any order, can't be answered with yes or no, and doesn't give the back away.
- The back starts with the answer, in as few words as will do. Add one short sentence only where a reason or an example makes it stick.
- For the words or phrases of a language being learnt, the front is the meaning in the learner's own language, and the back is how to say it in the new one.
- Cover what matters most first: terms, causes, formulas and when to use them, and pairs that are easily confused. No two cards ask the same thing.

The form:
{"title":"…","cards":[{"front":"…","back":"…"}]}`;
