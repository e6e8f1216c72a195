import './polyfills.ts';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import {
  getDocument,
  VerbosityLevel,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { UnreadableDocument, type ContentLimits, type PageContent } from '../../document.ts';
import { joinBrokenWords } from './hyphens.ts';
import { pageText } from './layout.ts';
import { mendRightToLeft } from './right-to-left.ts';
import { hasOwnText, pagesByStamp, scansAmong, showsScans } from './scans.ts';

const PDFJS_FOLDER = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

export async function readPdf(bytes: Buffer, limits: ContentLimits): Promise<PageContent[]> {
  const pages = await withPdf(bytes, { pictures: false }, (pdf) => readPages(pdf, limits));
  if (!hasOwnText(pages) && (await withPdf(bytes, { pictures: true }, showsScans))) {
    throw new UnreadableDocument('scanned');
  }
  const suspects = pagesByStamp(pages);
  const scans =
    suspects.length > 0
      ? await withPdf(bytes, { pictures: true }, (pdf) => scansAmong(suspects, pdf))
      : [];
  return joinBrokenWords(pages).map((text, index) => ({ text, isScan: scans.includes(index + 1) }));
}

async function readPages(pdf: PDFDocumentProxy, limits: ContentLimits) {
  if (pdf.numPages > limits.pages) throw new UnreadableDocument('too_many_pages');
  const pages: string[] = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { items } = await page.getTextContent({ disableNormalization: true });
    const runs = items.filter((item) => 'str' in item);
    pages.push(pageText(await mendRightToLeft(runs, page)));
    page.cleanup();
  }
  return pages;
}

async function withPdf<Result>(
  bytes: Buffer,
  { pictures }: { pictures: boolean },
  read: (pdf: PDFDocumentProxy) => Promise<Result>,
) {
  const task = getDocument({
    data: new Uint8Array(bytes),
    // Chinese, Japanese and Korean fonts name their characters through these tables.
    cMapUrl: `${PDFJS_FOLDER}/cmaps/`,
    standardFontDataUrl: `${PDFJS_FOLDER}/standard_fonts/`,
    wasmUrl: `${PDFJS_FOLDER}/wasm/`,
    maxImageSize: pictures ? -1 : 0,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    return await read(await task.promise);
  } catch (error) {
    throw error instanceof Error && error.name === 'PasswordException'
      ? new UnreadableDocument('locked')
      : error;
  } finally {
    await task.destroy();
  }
}
