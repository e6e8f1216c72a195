import { OPS, type PDFDocumentProxy, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

const MAX_STAMP_LETTERS = 60;
const PAGES_SAMPLED = 3;
const MIN_SHARE_PICTURED = 1 / 3;
const PICTURES = [OPS.paintImageXObject, OPS.paintInlineImageXObject, OPS.paintImageMaskXObject];

/** Whether there is more than page numbers, a scanner's stamp or a line that every page repeats. */
export function hasOwnText(pages: string[]): boolean {
  const linesByPage = pages.map((page) => new Set(page.replace(/[^\p{L}\n]/gu, '').split('\n')));
  const isStamp = (line: string) => pages.length > 1 && linesByPage.every((on) => on.has(line));
  const lines = new Set(linesByPage.flatMap((on) => [...on]));
  return [...lines].filter((line) => !isStamp(line)).join('').length > MAX_STAMP_LETTERS;
}

export async function showsScans(pdf: PDFDocumentProxy): Promise<boolean> {
  for (let number = 1; number <= Math.min(pdf.numPages, PAGES_SAMPLED); number++) {
    if ((await sharePictured(await pdf.getPage(number))) >= MIN_SHARE_PICTURED) return true;
  }
  return false;
}

/** A picture fills the unit square, so its area is the scale of the drawing at that moment. */
async function sharePictured(page: PDFPageProxy): Promise<number> {
  const { fnArray, argsArray } = await page.getOperatorList();
  const saved: number[] = [];
  let scale = 1;
  let area = 0;
  fnArray.forEach((operator, index) => {
    if (operator === OPS.save) saved.push(scale);
    else if (operator === OPS.restore) scale = saved.pop() ?? 1;
    else if (PICTURES.includes(operator)) area += scale;
    else if (operator === OPS.transform) {
      const [a, b, c, d] = argsArray[index] as [number, number, number, number];
      scale *= Math.abs(a * d - b * c);
    }
  });
  const { width, height } = page.getViewport({ scale: 1 });
  return area / (width * height);
}
