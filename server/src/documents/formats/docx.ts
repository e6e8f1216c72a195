import { zipSync } from 'fflate';
import { DomUtils, parseDocument } from 'htmlparser2';
import mammoth from 'mammoth';
import { unpackXml } from './archive.ts';
import { raised, tableRow, type MarkupNode } from './markup.ts';

export async function readDocx(bytes: Buffer): Promise<string> {
  // Mammoth inflates without a bound, so it is given only what was unpacked within one.
  const buffer = Buffer.from(zipSync(unpackXml(bytes), { level: 0 }));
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
