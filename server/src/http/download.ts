import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';

/**
 * Sends text as a file, asking for each piece only as the client reads. A failure breaks the
 * connection, so that part of a file can't pass for the whole.
 */
export async function sendDownload(
  response: Response,
  fileName: string,
  pieces: AsyncIterable<string>,
): Promise<void> {
  try {
    await pipeline(Readable.from(pieces, { objectMode: false }), response.attachment(fileName));
  } catch (error) {
    const clientLeft = (error as NodeJS.ErrnoException).code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!clientLeft) throw error;
  }
}
