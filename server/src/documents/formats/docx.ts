import { strFromU8, strToU8, zipSync } from 'fflate';
import { DomUtils, parseDocument } from 'htmlparser2';
import mammoth from 'mammoth';
import { unpackXml } from './archive.ts';
import { equationText } from './equation.ts';
import { raised, tableRow, type MarkupNode } from './markup.ts';

const EQUATION = /<m:(oMathPara|oMath)(?:\s[^>]*)?(?<!\/)>[^]*?<\/m:\1>/g;

export async function readDocx(bytes: Buffer): Promise<string> {
  // Mammoth inflates without a bound, so it is given only what was unpacked within one.
  const files = unpackXml(bytes);
  for (const [path, xml] of Object.entries(files)) files[path] = withEquationsAsText(xml);
  const buffer = Buffer.from(zipSync(files, { level: 0 }));
  // Its plain-text output leaves out footnotes and the rows of tables.
  const { value: html } = await mammoth.convertToHtml(
    { buffer },
    {
      includeEmbeddedStyleMap: false,
      convertImage: mammoth.images.imgElement(() => Promise.resolve({ src: '' })),
    },
  );
  return parseDocument(html).children.map(textOf).join('');
}

/** Mammoth skips equations, so each becomes a run of text first, with its entities still escaped. */
function withEquationsAsText(xml: Uint8Array) {
  return strToU8(
    strFromU8(xml).replace(EQUATION, (equation) => {
      const { children } = parseDocument(equation, { xmlMode: true, decodeEntities: false });
      return `<w:r><w:t>${children.map(equationText).join('')}</w:t></w:r>`;
    }),
  );
}

function textOf(node: MarkupNode): string {
  if (!DomUtils.isTag(node)) return DomUtils.textContent(node);
  if (/^#(foot|end)note-/.test(node.attribs.href ?? '')) return '';
  const children = node.children.map(textOf);
  const text = children.join('');
  if (node.name === 'tr') return tableRow(children);
  if (node.name === 'sup') return raised(text);
  if (node.name === 'br') return '\n';
  if (node.name === 'li') return `\n- ${text.trim()}`;
  return /^(p|h\d|table|[ou]l)$/.test(node.name) ? `${text}\n\n` : text;
}
