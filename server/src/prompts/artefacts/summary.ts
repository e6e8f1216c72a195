export const SUMMARY = `Write a summary of 150 to 350 words that the learner can revise from without the conversation.

- Open with the main idea in one or two sentences. Don't repeat the title.
- Follow with two to four sections under "##" headings, in short bullets, with key terms in bold. Include the definitions, formulas or dates that an exam would ask for, and one concrete example.
- Use a table, of at most three columns, only to compare things.
- End with the mistake most worth avoiding: the learner's own, if they made one.
- Summarise the subject, not who said what.

"text" is the whole summary in Markdown. The form:
{"title":"…","text":"…"}`;
