import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import type { ContentLimits } from '../document.ts';
import { refusal } from '../refusals.ts';
import { getDocument, VerbosityLevel } from './pdfjs.ts';

const PDFJS_FOLDER = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

export async function readPdf(bytes: Buffer, limits: ContentLimits): Promise<string[]> {
  const task = getDocument({
    data: new Uint8Array(bytes),
    // Chinese, Japanese and Korean fonts name their characters through these tables.
    cMapUrl: `${PDFJS_FOLDER}/cmaps/`,
    standardFontDataUrl: `${PDFJS_FOLDER}/standard_fonts/`,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const pdf = await task.promise;
    if (pdf.numPages > limits.pages) throw refusal('too_many_pages');
    const pages: string[] = [];
    for (let number = 1; number <= pdf.numPages; number++) {
      const { items } = await (await pdf.getPage(number)).getTextContent();
      const runs = items.filter((item) => 'str' in item);
      pages.push(runs.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join(''));
    }
    if (!pages.join('').trim()) throw refusal('scanned');
    return pages;
  } catch (error) {
    throw error instanceof Error && error.name === 'PasswordException' ? refusal('locked') : error;
  } finally {
    await task.destroy();
  }
}
