import type { DiagramTimeline } from './model.ts';
import { cleanLabel } from './text.ts';

/** The colon of a time or a ratio, as in 09:30, separates nothing. */
const SEPARATOR = /:(?!\d)/;

export function parseTimeline(lines: string[]): DiagramTimeline {
  const timeline: DiagramTimeline = { kind: 'timeline', title: '', periods: [] };
  let section: string | undefined;
  for (const line of lines) {
    const [, keyword, name = ''] = /^\s*(title|section) (.*)/.exec(line) ?? [];
    const [label, ...parts] = line.split(SEPARATOR).map(cleanLabel);
    const events = parts.filter(Boolean);
    if (keyword === 'title') timeline.title = cleanLabel(name);
    else if (keyword === 'section') section = cleanLabel(name);
    else if (!label) timeline.periods.at(-1)?.events.push(...events);
    else {
      timeline.periods.push({ label, events, section });
      section = undefined;
    }
  }
  return timeline;
}
