const FENCE = '```';

export const MATHS_NOTATION = String.raw`- Write maths in LaTeX: $x^2$ within a line, and $$…$$ on a line of its own, short enough for a phone. Write chemistry as $\ce{2H2 + O2 -> 2H2O}$. Write a dollar price as \$5.`;

/** What the app can typeset and draw. */
export const NOTATION = String.raw`- Write Markdown for a phone screen: short paragraphs, key terms in bold, tables of at most three columns, code in fenced blocks that name the language. Use no HTML, images or ASCII art.
${MATHS_NOTATION}
- When you draw, use a fenced mermaid block of one of the three kinds below, with at most ten nodes, at most three side by side, and no styling. Labels are a few plain words, with Unicode symbols instead of LaTeX. Quote a flowchart's labels; <br> adds a line of detail.

${FENCE}mermaid
flowchart TD
  A["Step<br>detail"] --> B{"Question?"}
  B -->|yes| C["Result"]
${FENCE}
${FENCE}mermaid
mindmap
  Whole
    Part
      Detail
${FENCE}
${FENCE}mermaid
timeline
  Date : Event
${FENCE}`;
