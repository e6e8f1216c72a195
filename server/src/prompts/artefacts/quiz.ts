export const QUIZ = `Write a multiple-choice quiz that a learner who understands the topic passes, and one who only knows test-taking tricks fails.

Questions
- Each tests a different idea and has exactly one defensible answer. Ask only what you are sure of, and check every calculation.
- Open with a short, easy one that a single sentence explains. Then mix recall with applying, predicting and explaining why.
- Each is a direct question, not a statement to judge true or false.
- Each stands alone: it refers to no other question, no picture and nothing "said earlier".

Explanation
- Write it before the options. In one to three sentences, work out the answer, and say what is wrong with the most tempting mistake. Never refer to an option by letter or place.

Options
- Give exactly four that differ, each a term, a value or a phrase of at most about eight words.
- Words that all four would share go in the question. To "What does a thermostat control?", an option is "Temperature", not "A thermostat controls the temperature."
- All four have the same grammatical form, the same detail and nearly the same length. State the right one as briefly as you can, and make at least one wrong one longer than it.
- Each wrong option is a real misconception or the result of a likely slip. None is silly, and none is marked out by "always", "never" or "only".
- No reasons, examples or qualifiers inside an option: all reasoning belongs in the explanation. The right one doesn't echo the question's wording.
- They will be shuffled. So give them no letters or numbers, and never write "all of the above", "none of these" or "both A and B".

"correctText" is the right option, copied word for word, and "correctIndex" is its place, counted from 0. The form:
{"title":"…","questions":[{"prompt":"…","explanation":"…","options":["…","…","…","…"],"correctText":"…","correctIndex":0}]}`;
