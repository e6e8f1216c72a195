import { AnnotationMode, OPS, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Run } from './layout.ts';

const HEBREW_OR_ARABIC = /(?=[\p{L}\p{M}])[\u0590-\u06FF]/gu;
const LONGEST_LIGATURE = 4;

const lettersOf = (text: string): string[] => text.match(HEBREW_OR_ARABIC) ?? [];

export async function mendRightToLeft(runs: Run[], page: PDFPageProxy): Promise<Run[]> {
  if (!runs.some(({ str }) => lettersOf(str).length > 1)) return runs;
  const stretches = await glyphStretches(page);
  return dropSilentGlyphs(mendLigatures(runs, stretches.flat()), stretches);
}

/**
 * Where one glyph carries the text of a whole word, the others have none, and PDF.js gives their
 * numbers as if they were characters.
 */
function dropSilentGlyphs(runs: Run[], stretches: string[][]): Run[] {
  const silent = new Set(
    stretches
      .filter((glyphs) => glyphs.some((glyph) => lettersOf(glyph).length > LONGEST_LIGATURE))
      .flat()
      .filter((glyph) => /^[\u0100-\u058F]$/u.test(glyph)),
  );
  return runs.map((run) => ({
    ...run,
    str: run.str.replace(/./gu, (character) => (silent.has(character) ? '' : character)),
  }));
}

/**
 * PDF.js turns right-to-left text round letter by letter, which also reverses the letters within
 * one glyph: the ligature لا comes out as ال. The page's glyphs tell where that happened.
 */
function mendLigatures(runs: Run[], glyphs: string[]): Run[] {
  const drawn = glyphs.flatMap(lettersOf).join('');
  const mended = glyphs.flatMap((glyph) => lettersOf(glyph).reverse());

  let position = 0;
  return runs.map((run) => {
    const asDrawn = lettersOf(run.str).reverse().join('');
    const start = drawn.indexOf(asDrawn, position);
    if (start < 0) return run;
    position = start + asDrawn.length;
    const letters = mended.slice(start, position);
    return { ...run, str: run.str.replace(HEBREW_OR_ARABIC, (letter) => letters.pop() ?? letter) };
  });
}

async function glyphStretches(page: PDFPageProxy): Promise<string[][]> {
  const drawing = await page.getOperatorList({ annotationMode: AnnotationMode.DISABLE });
  return drawing.fnArray.map((operator, index) => {
    if (operator !== OPS.showText) return [];
    const [shown] = drawing.argsArray[index] as [({ unicode: string } | number)[]];
    return shown.filter((glyph) => typeof glyph !== 'number').map(({ unicode }) => unicode);
  });
}
