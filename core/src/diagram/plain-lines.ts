import { cleanLabel, meaningfulLines } from './text.ts';

const KEYWORDS =
  /^(?:(?:flowchart|graph)\b(?: +[A-Z]{2})?;?|\w+Diagram(?:-v2)?$|(?:timeline|mindmap|end)$|(?:pie title|pie|subgraph|title|section|participant)\b)/;
const LABELLED_NODE = /\b\w{1,30}[[{]{1,2}([^[\]{}]{1,200})[\]}]{0,2}/g;

/** What can be salvaged, line by line, from Mermaid that can't be drawn. */
export const diagramLines = (source: string): string[] =>
  meaningfulLines(source)
    .map((line) =>
      line
        .trim()
        .replace(KEYWORDS, '')
        .replace(LABELLED_NODE, '$1')
        .replace(/[-=.]{1,4}>{1,2}(?: ?\|([^|]{1,200})\|)?/g, (_, label?: string) =>
          label ? ` → (${label}) ` : ' → ',
        )
        .replaceAll('"', ''),
    )
    .map((line) => cleanLabel(line).replaceAll('\n', ', '))
    .filter(Boolean);
