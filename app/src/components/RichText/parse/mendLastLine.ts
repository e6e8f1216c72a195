import remend, { type RemendOptions } from 'remend';
import { isWithinLimits } from './lexer';
import { FENCED } from './shield';

const FENCES = new RegExp(FENCED.source, 'gm');

const OPTIONS: RemendOptions = {
  linkMode: 'text-only',
  pendingInlineMarkers: true,
  comparisonOperators: false,
  htmlTags: false,
  katex: false,
  setextHeadings: false,
};

/** Closes the marks that a half-written line leaves open, so that `**` never shows. */
export function mendLastLine(section: string): string {
  const fence = [...section.matchAll(FENCES)].pop();
  if (fence && fence.index + fence[0].length === section.length) return section;
  const start = section.lastIndexOf('\n') + 1;
  const line = section.slice(start);
  if (!isWithinLimits(line)) return section;
  // Marks at the very end either open something still to come, or are put back by remend.
  return section.slice(0, start) + remend(line.replace(/[*`~]+$/, '').trimEnd(), OPTIONS);
}
