/** Upper bounds, in ems, for Inter up to semibold and for the fonts that stand in for it. */
const WIDTHS: [RegExp, number][] = [
  [/^[ ijlI]/, 0.29],
  [/^[frt.,:;!'’|()[\]/]/, 0.41],
  [/^[aceksvxyz?-]/, 0.6],
  [/^[mwMæœжмфшщыюψωφ]/, 0.94],
  [/^[a-zß-ÿ]/, 0.63],
  [/^[\dBEFJLPRSTZ+−=<>×÷²³⁰-₟α-ωа-я]/, 0.69],
  [/^[A-VXY\u0590-\u06ff]/, 0.78],
  [/^[\p{Extended_Pictographic}\u0900-\u0dff]/u, 1.4],
];
const FULL_WIDTH = 1.06;

const CHARACTER = /\P{M}\p{M}*(?:\u200d\P{M}\p{M}*)*|\p{M}+/gu;
/** A line may break after a space or a hyphen, and between Chinese or Japanese characters. */
const WORD = /(?:[\u3040-\u9fff][、。，）」]*|-?[^\s\u3040-\u9fff-]+-?|-)\s*/g;

export interface MeasuredLabel {
  lines: string[];
  width: number;
  height: number;
}

const charactersOf = (text: string): string[] => text.match(CHARACTER) ?? [];
const emsOf = (character: string) =>
  WIDTHS.find(([kind]) => kind.test(character))?.[1] ?? FULL_WIDTH;

/**
 * Wraps text without rendering it, so that a layout is known at once. It errs on the wide side. A
 * word may run half as wide again as `maxWidth` before it is split, and `width` then says so.
 */
export function measureLabel(
  text: string,
  { fontSize, lineHeight }: { fontSize: number; lineHeight: number },
  maxWidth: number,
): MeasuredLabel {
  const widthOf = (line: string) =>
    Math.ceil(charactersOf(line.trim()).reduce((sum, each) => sum + emsOf(each), 0) * fontSize);

  const lines = text.split('\n').flatMap((paragraph) => {
    const pieces = (paragraph.match(WORD) ?? []).flatMap((word) =>
      widthOf(word) > maxWidth * 1.5 ? charactersOf(word) : word,
    );
    const wrapped: string[] = [];
    for (const piece of pieces) {
      const line = wrapped.pop() ?? '';
      wrapped.push(...(widthOf(line + piece) > maxWidth ? [line, piece] : [line + piece]));
    }
    return wrapped.map((line) => line.trim()).filter(Boolean);
  });
  return { lines, width: Math.max(0, ...lines.map(widthOf)), height: lines.length * lineHeight };
}
