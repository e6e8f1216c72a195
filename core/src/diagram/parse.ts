import { parseFlowchart } from './flowchart.ts';
import { parseMindmap } from './mindmap.ts';
import { DIAGRAM_LIMITS, type Diagram } from './model.ts';
import { meaningfulLines } from './text.ts';
import { parseTimeline } from './timeline.ts';

const FLOWCHART = /^\s*(?:flowchart|graph)\b *(TB|TD|BT|LR|RL)?(.*)/i;
const DIRECTIONS = ['BT', 'LR', 'RL'] as const;

function parseByKind([header = '', ...body]: string[]): Diagram | undefined {
  if (/^\s*timeline\b/i.test(header)) return parseTimeline(body);
  if (/^\s*mindmap\b/i.test(header)) return parseMindmap(body);
  const [isFlowchart, written = '', rest = ''] = FLOWCHART.exec(header) ?? [];
  const direction = DIRECTIONS.find((each) => each === written.toUpperCase()) ?? 'TB';
  return isFlowchart ? parseFlowchart([rest, ...body], direction) : undefined;
}

/** Reads a Mermaid flowchart, timeline or mindmap. Gives nothing for what can't be drawn whole. */
export function parseDiagram(source: string): Diagram | undefined {
  if (source.length > DIAGRAM_LIMITS.characters) return undefined;
  const diagram = parseByKind(meaningfulLines(source));
  if (!diagram) return undefined;
  const { length } = diagram.kind === 'timeline' ? diagram.periods : diagram.nodes;
  return length > 0 && length <= DIAGRAM_LIMITS.items ? diagram : undefined;
}
