import type { RefusalReason, SourceFormat } from '@lorefinch/core';

export interface DocumentFile {
  name: string;
  bytes: Uint8Array;
}

export interface PageContent {
  text: string;
  /** It is a picture of a page, and any text is only a stamp or a page number. */
  isScan?: boolean;
}

interface DocumentPart {
  /** The page or slide, from 1, where the format has them. */
  page: number | null;
  text: string;
}

export interface ReadDocument {
  format: SourceFormat;
  pageCount: number | null;
  textlessPages: number[];
  parts: DocumentPart[];
}

export interface ContentLimits {
  pages: number;
  characters: number;
}

export class UnreadableDocument extends Error {
  constructor(readonly reason: RefusalReason) {
    super(reason);
  }
}
