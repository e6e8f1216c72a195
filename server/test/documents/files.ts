import { strToU8, zipSync } from 'fflate';
import { readDocument } from '../../src/documents/read-document.ts';

export const LIMITS = { pages: 20, characters: 10_000, milliseconds: 25_000, megabytes: 768 };

export const read = (name, content) => readDocument({ name, bytes: Buffer.from(content) }, LIMITS);
export const textOf = async (name, content) =>
  (await read(name, content)).parts.map(({ text }) => text).join('\f');

export const zip = (files: Record<string, string>) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([path, xml]) => [path, strToU8(xml)])));

const stream = (data, entries = '') =>
  `<< ${entries} /Length ${data.length} >>\nstream\n${data}\nendstream`;

export const draw = (text, x = 50, y = 700) => `BT /Latin 10 Tf ${x} ${y} Td (${text}) Tj ET\n`;
export const picture = (size) => `q ${size} 0 0 ${size} 0 0 cm /Picture Do Q\n`;

/** In the font /Arabic, "a" draws س, "b" the ligature لا, "c" م, "d" all of مرحبا and "e" a stray. */
export function pdf(pages: string[], trailer = '') {
  const helvetica = '/Type /Font /Subtype /Type1 /BaseFont /Helvetica';
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /MediaBox [0 0 600 800]
      /Kids [${pages.map((_, index) => `${6 + 2 * index} 0 R`).join(' ')}]
      /Resources << /XObject << /Picture 3 0 R >> /Font << /Latin << ${helvetica} >>
        /Arabic << ${helvetica} /ToUnicode 4 0 R >> /Japanese 5 0 R >> >> >>`,
    stream('x', '/Subtype /Image /Width 1 /Height 1 /BitsPerComponent 8 /ColorSpace /DeviceGray'),
    stream(`1 begincodespacerange <00> <ff> endcodespacerange
      5 beginbfchar <61> <0633> <62> <06440627> <63> <0645>
      <64> <06450631062D06280627> <65> <03F2> endbfchar`),
    `<< /Type /Font /Subtype /Type0 /BaseFont /Mincho /Encoding /90ms-RKSJ-H /DescendantFonts [<<
      /Type /Font /Subtype /CIDFontType0 /BaseFont /Mincho /FontDescriptor << /FontName /Mincho >>
      /CIDSystemInfo << /Registry (Adobe) /Ordering (Japan1) /Supplement 2 >> >>] >>`,
    ...pages.flatMap((content, index) => [
      `<< /Type /Page /Parent 2 0 R /Contents ${7 + 2 * index} 0 R >>`,
      stream(content),
    ]),
  ];
  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  return `${body}${table}trailer\n<< /Root 1 0 R ${trailer} >>\nstartxref\n${body.length}\n%%EOF`;
}

const WORD = `xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"
  xmlns:mc="http://schemas.openxmlformats.org/markup-compatibility/2006"
  xmlns:v="urn:schemas-microsoft-com:vml"`;

export const docx = (body, footnotes = '') =>
  zip({
    'word/document.xml': `<w:document ${WORD}><w:body>${body}</w:body></w:document>`,
    'word/footnotes.xml': `<w:footnotes ${WORD}>${footnotes}</w:footnotes>`,
  });

export const link = (id, kind, target) =>
  `<Relationship Id="${id}" Type="relationships/${kind}" Target="${target}"/>`;

/** `slides` are pairs of a file's number and its shapes, in the order shown. */
export const pptx = (slides, more = {}) =>
  zip({
    'ppt/presentation.xml': `<p:sldIdLst>${slides.map(([n]) => `<p:sldId r:id="r${n}"/>`).join('')}</p:sldIdLst>`,
    'ppt/_rels/presentation.xml.rels': slides
      .map(([n]) => link(`r${n}`, 'slide', `slides/slide${n}.xml`))
      .sort()
      .join(''),
    ...Object.fromEntries(slides.map(([n, xml]) => [`ppt/slides/slide${n}.xml`, xml]).sort()),
    ...more,
  });
