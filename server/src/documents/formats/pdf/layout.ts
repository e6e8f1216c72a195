import { raised } from '../markup.ts';

/** A stretch of text as PDF.js gives it. */
export interface Run {
  str: string;
  transform: number[];
  width: number;
  height: number;
  hasEOL: boolean;
}

type Line = Run[];

const COMBINING_ACCENTS: Record<string, string> = {
  '`': '\u0300',
  '´': '\u0301',
  ˆ: '\u0302',
  '˜': '\u0303',
  '¯': '\u0304',
  '˘': '\u0306',
  '˙': '\u0307',
  '¨': '\u0308',
  '˚': '\u030A',
  '˝': '\u030B',
  ˇ: '\u030C',
  '¸': '\u0327',
};
const MIN_COLUMN_LINES = 3;
const MIN_COLUMN_CHARACTERS = 20;

const left = (run: Run) => run.transform[4] ?? 0;
const baseline = (run: Run) => run.transform[5] ?? 0;
const isUpright = (run: Run) => (run.transform[0] ?? 0) > 0;
/** In font sizes; negative where the runs overlap. */
const gap = (first: Run, second: Run) => (left(second) - left(first) - first.width) / second.height;

/** Follows the order of drawing, which is the order of reading in all but interleaved columns. */
export function pageText(runs: Run[]): string {
  const lines = splitWhere(runs, (previous) => previous.hasEOL);
  return splitWhere(lines, (previous, line) => !shareGutter(previous, line))
    .flatMap(inReadingOrder)
    .join('\n');
}

function splitWhere<Item>(items: Item[], isBreak: (previous: Item, item: Item) => boolean) {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    const previous = items[index - 1];
    if (!previous || isBreak(previous, item)) groups.push([]);
    groups.at(-1)?.push(item);
  });
  return groups;
}

/** The run after a line's only wide gap. More gaps than one make a table. */
function afterGutter(line: Line): Run | undefined {
  const inked = line.filter(({ str }) => str.trim());
  const cells = splitWhere(inked, (previous, run) => gap(previous, run) > 0.9);
  return cells.length === 2 ? cells[1]?.[0] : undefined;
}

function shareGutter(...lines: [Line, Line]) {
  const [upper, lower] = lines.map(afterGutter);
  return upper && lower && Math.abs(left(upper) - left(lower)) < 2 * upper.height;
}

function inReadingOrder(block: Line[]): string[] {
  if (block.length < MIN_COLUMN_LINES) return block.map(lineText);
  const halves = block.map((line) => {
    const start = afterGutter(line);
    return splitWhere(line, (_, run) => run === start).map(lineText);
  });
  const columns = [0, 1].map((side) => halves.map((half) => half[side] ?? ''));
  return columns.every(isProse) ? columns.flat() : block.map(lineText);
}

/** Unlike a table's cells, lines of prose are long and carry sentences over. */
const isProse = (lines: string[]) =>
  lines.join('').length >= lines.length * MIN_COLUMN_CHARACTERS &&
  lines.some((line) => /^\p{Ll}/u.test(line));

function lineText(line: Line): string {
  let text = '';
  line.forEach((run, index) => {
    const previous = isUpright(run) ? line[index - 1] : undefined;
    const accent = previous && COMBINING_ACCENTS[previous.str.slice(-1)];
    if (accent && gap(previous, run) < -0.1 && /^\p{L}/u.test(run.str)) {
      // TeX draws an accent, steps back and draws the letter under it.
      text = text.slice(0, -1) + run.str.replace(/^ı/, 'i').replace(/^./u, `$&${accent}`);
    } else {
      text += previous && isExponent(previous, run) ? raised(run.str) : run.str;
    }
  });
  return text.normalize('NFC').trim();
}

const isExponent = (base: Run, run: Run) =>
  run.height < base.height && baseline(run) - baseline(base) > base.height / 4;
