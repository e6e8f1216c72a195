import { unzipSync, type Unzipped } from 'fflate';
import { UnreadableDocument } from '../document.ts';

const MAX_XML_BYTES = 64 * 2 ** 20;

export function listArchive(bytes: Uint8Array): string[] {
  const paths: string[] = [];
  unzipSync(bytes, {
    filter: ({ name }) => {
      paths.push(name);
      return false;
    },
  });
  return paths;
}

/** An Office file's XML, without its media. No entry grows past the size it declares. */
export function unpackXml(bytes: Uint8Array): Unzipped {
  let total = 0;
  return unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      if (!/\.(xml|rels)$/i.test(name)) return false;
      total += Math.max(size, originalSize);
      if (total > MAX_XML_BYTES) throw new UnreadableDocument('too_complex');
      return true;
    },
  });
}
