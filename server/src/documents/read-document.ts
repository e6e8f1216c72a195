import type { SourceFormat } from '@lorefinch/core';
import { cleanText } from './clean-text.ts';
import {
  UnreadableDocument,
  type ContentLimits,
  type DocumentFile,
  type PageContent,
  type ReadDocument,
} from './document.ts';
import { identify } from './identify.ts';

/** Each page or, in a format without pages, all the text. */
type Content = PageContent[] | string;
type Reader = (bytes: Buffer, limits: ContentLimits) => Content | Promise<Content>;

// A process reads one file, so it loads that file's library alone.
const READERS: Record<SourceFormat, () => Promise<Reader>> = {
  pdf: async () => (await import('./formats/pdf/pdf.ts')).readPdf,
  docx: async () => (await import('./formats/docx.ts')).readDocx,
  pptx: async () => (await import('./formats/pptx.ts')).readPptx,
  text: async () => (await import('./formats/text.ts')).readText,
};

async function orDamaged<Result>(parse: () => Result | Promise<Result>) {
  try {
    return await parse();
  } catch (error) {
    throw error instanceof UnreadableDocument ? error : new UnreadableDocument('damaged');
  }
}

const inOnePiece = (text: string) => ({
  pageCount: null,
  textlessPages: [],
  parts: [{ page: null, text: cleanText(text) }],
});

function byPage(content: PageContent[]) {
  const pages = content.map(({ text }, index) => ({ page: index + 1, text: cleanText(text) }));
  const textless = pages.filter(({ text }, index) => !text || content[index]?.isScan);
  return {
    pageCount: pages.length,
    textlessPages: textless.map(({ page }) => page),
    parts: pages.filter(({ text }) => text),
  };
}

export async function readDocument(
  file: DocumentFile,
  limits: ContentLimits,
): Promise<ReadDocument> {
  const bytes = Buffer.from(file.bytes);
  const format = await orDamaged(() => identify(file.name, bytes));
  const read = await READERS[format]();
  const content = await orDamaged(() => read(bytes, limits));
  const document = { format, ...(Array.isArray(content) ? byPage(content) : inOnePiece(content)) };

  const characters = document.parts.reduce((sum, { text }) => sum + text.length, 0);
  if (characters === 0) throw new UnreadableDocument('empty');
  if (characters > limits.characters) throw new UnreadableDocument('material_full');
  return document;
}
