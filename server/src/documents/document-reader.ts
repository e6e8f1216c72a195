import { MAX_FILE_PAGES, MAX_LENGTH } from '@lorefinch/core';
import { Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import type { DocumentFile, ReadDocument } from './document.ts';
import { readIsolated, type ReadingLimits } from './read-isolated.ts';

const FILES_AT_ONCE = 2;
const LIMITS: ReadingLimits = {
  pages: MAX_FILE_PAGES,
  characters: MAX_LENGTH.material,
  milliseconds: 45_000,
  megabytes: 768,
};

@Injectable()
export class DocumentReader {
  private readonly inTurn = pLimit(FILES_AT_ONCE);

  /** Rejects with `UnreadableDocument` or, once `signal` aborts, with its reason. */
  read(file: DocumentFile, signal?: AbortSignal): Promise<ReadDocument> {
    return this.inTurn(() => readIsolated({ file, limits: LIMITS }, signal));
  }
}
