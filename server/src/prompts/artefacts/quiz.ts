export const QUIZ = `Write a multiple-choice quiz that a learner who understands the topic passes, and one who only knows test-taking tricks fails.

Questions
- Each tests a different idea and has exactly one defensible answer. Ask only what you are sure of, and check every calculation.
- Open with a short, easy one that a single sentence explains. Then mix recall with applying, predicting and explaining why.
- Each is a direct question, not a statement to judge true or false.
- Each stands alone: it refers to no other question, no picture and nothing "said earlier".

Options
- Give exactly four that differ, each a term, a value or a phrase of at most about eight words.
- Words that all four would share go in the question. To "What does a thermostat control?", an option is "Temperature", not "A thermostat controls the temperature."
- All four have the same grammatical form, the same detail and nearly the same length. State the right one as briefly as you can, and make at least one wrong one longer than it.
- Each wrong option is a real misconception or the result of a likely slip. None is silly, and none is marked out by "always", "never" or "only".
- No reasons, examples or qualifiers inside an option: all reasoning belongs in the explanation. The right one doesn't echo the question's wording.
- They will be shuffled. So give them no letters or numbers, and never write "all of the above", "none of these" or "both A and B".

Explanation
- In one to three sentences, say why the answer is right and what is wrong with the most tempting other one. Name an option by its words, never by letter or place.

"correctIndex" is the right option's place, counted from 0. The form:
{"title":"…","questions":[{"prompt":"…","options":["…","…","…","…"],"explanation":"…","correctIndex":0}]}`;
