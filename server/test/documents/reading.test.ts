import fc from 'fast-check';
import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { cleanText } from '../../src/documents/clean-text.ts';
import { UnreadableDocument } from '../../src/documents/document.ts';
import { readIsolated } from '../../src/documents/read-isolated.ts';
import { docx, draw, LIMITS, pdf, picture, read, textOf, zip } from './files.ts';

const compoundFile = (entry) =>
  Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.from(entry, 'utf16le')]);
const KEY = `<${'ab'.repeat(32)}>`;
const PASSWORD = `/ID [${KEY} ${KEY}] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${KEY} /U ${KEY} >>`;
const scan = (...stamps) => pdf(stamps.map((stamp) => picture(600) + draw(stamp)));

test.each([
  ['scan.pdf', 'scanned', scan('')],
  ['stamped.pdf', 'scanned', scan('Scanned with PocketScan')],
  ['numbered.pdf', 'scanned', scan('Page 1 of 2', 'Page 2 of 2')],
  ['locked.pdf', 'locked', pdf([draw('Answers')], PASSWORD)],
  ['locked.docx', 'locked', compoundFile('EncryptedPackage')],
  ['old.ppt', 'old_format', compoundFile('PowerPoint Document')],
  ['renamed.docx', 'old_format', compoundFile('WordDocument')],
  ['cut.pdf', 'damaged', pdf([draw('Roots')]).slice(0, 200)],
  ['cut.docx', 'damaged', docx('').slice(0, 100)],
  ['web-page.pdf', 'damaged', '<html>Sign in</html>'],
  ['nothing.pdf', 'empty', ''],
  ['blank.pdf', 'empty', pdf([''])],
  ['blank.docx', 'empty', docx('')],
  ['blank.txt', 'empty', ' \r\n'],
  ['marks.xlsx', 'unknown_format', zip({ 'xl/workbook.xml': '' })],
  ['photo.txt', 'unknown_format', Buffer.from('ffd8ffe0', 'hex')],
  ['latin.txt', 'encoding', Buffer.from('Café au lait', 'latin1')],
  ['wide.txt', 'encoding', Buffer.from('Tea', 'utf16le')],
  ['long.pdf', 'too_many_pages', pdf(Array(LIMITS.pages + 1).fill(''))],
  ['long.txt', 'material_full', 'a'.repeat(LIMITS.characters + 1)],
])('%s is refused as %s', async (name, reason, content) => {
  await expect(read(name, content)).rejects.toMatchObject({ reason });
});

test('an archive that would swell past its bound is not unpacked', async () => {
  const swollen = zipSync({ 'word/document.xml': new Uint8Array(65 * 2 ** 20) }, { level: 0 });
  await expect(read('a.docx', swollen)).rejects.toMatchObject({ reason: 'too_complex' });
});

test('content counts for more than the name', async () => {
  expect(await read('a.docx', pdf([draw('Roots')]))).toMatchObject({ format: 'pdf' });
});

test('text saved on Windows reads as typed', async () => {
  expect(await textOf('A.MD', '\uFEFF# Área\r\n\r\n    x² 🌱\r\n')).toBe('# Área\n\n    x² 🌱');
});

test('cleaned text can always be stored', () => {
  const unit = fc.constantFrom('\0', '\uD83C', '\uDF31', 'a', '\r', 'ﬁ');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      const clean = cleanText(text);
      expect(clean).not.toContain('\0');
      expect(Buffer.from(clean).toString()).toBe(clean);
    }),
  );
});

describe('in its own process', () => {
  const file = { name: 'a.txt', bytes: Buffer.from('Roots') };
  const within = (limits, signal?) =>
    readIsolated({ file, limits: { ...LIMITS, ...limits } }, signal);

  test('the text or the refusal comes back', async () => {
    expect((await within({})).parts).toEqual([{ page: null, text: 'Roots' }]);
    await expect(within({ characters: 1 })).rejects.toBeInstanceOf(UnreadableDocument);
  });

  test.each(['milliseconds', 'megabytes'])('reading stops when its %s run out', async (limit) => {
    const slow = { name: 'a.pdf', bytes: Buffer.from(pdf([draw('Roots')])) };
    const reading = readIsolated({ file: slow, limits: { ...LIMITS, [limit]: 1 } });
    await expect(reading).rejects.toMatchObject({ reason: 'too_complex' });
  });

  test('reading stops when the caller leaves', async () => {
    const caller = new AbortController();
    const reading = within({}, caller.signal);
    caller.abort();
    await expect(reading).rejects.toBe(caller.signal.reason);
  });
});
