import { OPS, type PDFDocumentProxy, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

const MAX_STAMP_LETTERS = 60;
const PAGES_SAMPLED = 3;
const MIN_SHARE_PICTURED = 1 / 3;
const PICTURES = [OPS.paintImageXObject, OPS.paintInlineImageXObject, OPS.paintImageMaskXObject];

type PageGroup = [number, ...number[]];

/** A page's lines by their letters alone, so that "Page 3" and "Page 4" are the same. */
const letterLines = (page: string) =>
  new Set(
    page
      .replace(/[^\p{L}\n]/gu, '')
      .split('\n')
      .filter(Boolean),
  );

/** Whether there is more than page numbers, a scanner's stamp or a line that every page repeats. */
export function hasOwnText(pages: string[]): boolean {
  const linesByPage = pages.map(letterLines);
  const isStamp = (line: string) => pages.length > 1 && linesByPage.every((on) => on.has(line));
  const lines = new Set(linesByPage.flatMap((on) => [...on]));
  return [...lines].filter((line) => !isStamp(line)).join('').length > MAX_STAMP_LETTERS;
}

export async function showsScans(pdf: PDFDocumentProxy): Promise<boolean> {
  for (let number = 1; number <= Math.min(pdf.numPages, PAGES_SAMPLED); number++) {
    if (await isPictured(pdf, number)) return true;
  }
  return false;
}

/**
 * The numbers of the pages whose little text is all on other pages too, as a stamp or a footer is.
 * Those with the same text form a group, and the largest group comes first.
 */
export function pagesByStamp(pages: string[]): PageGroup[] {
  const linesByPage = pages.map(letterLines);
  const isRepeated = (line: string) => linesByPage.filter((on) => on.has(line)).length > 1;
  const groups = new Map<string, PageGroup>();
  linesByPage.forEach(([...lines], index) => {
    const stamp = lines.join('');
    if (pages[index] && stamp.length <= MAX_STAMP_LETTERS && lines.every(isRepeated)) {
      groups.set(stamp, [index + 1, ...(groups.get(stamp) ?? [])]);
    }
  });
  return [...groups.values()].sort((one, other) => other.length - one.length);
}

/** Decoding a scan is slow, so one page stands for its group. */
export async function scansAmong(groups: PageGroup[], pdf: PDFDocumentProxy): Promise<number[]> {
  const scans: number[] = [];
  for (const group of groups.slice(0, PAGES_SAMPLED)) {
    if (await isPictured(pdf, group[0])) scans.push(...group);
  }
  return scans;
}

const isPictured = async (pdf: PDFDocumentProxy, number: number) =>
  (await sharePictured(await pdf.getPage(number))) >= MIN_SHARE_PICTURED;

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
