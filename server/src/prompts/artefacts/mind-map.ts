export const MIND_MAP = `Make a mind map that shows at a glance how the topic is organised.

- The root names the topic. There are exactly two levels below it: 3 to 6 branches, each with 2 to 4 leaves.
- The branches divide the topic by one principle, such as parts, stages or causes, and don't overlap. Put them in the order in which they are best learnt.
- A leaf states something worth remembering: a fact, a formula or an example, not a heading such as "Definition".
- A label is one to six words of plain text. Use Unicode symbols (x², H₂O, →), and no LaTeX or Markdown.

The form:
{"title":"…","root":{"label":"…","children":[{"label":"…","children":[{"label":"…"}]}]}}`;
