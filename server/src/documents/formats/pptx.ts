import { posix } from 'node:path';
import { strFromU8, type Unzipped } from 'fflate';
import { DomUtils, parseDocument } from 'htmlparser2';
import { UnreadableDocument, type ContentLimits, type PageContent } from '../document.ts';
import { unpackXml } from './archive.ts';
import { equationText } from './equation.ts';
import { raised, tableRow, type MarkupNode } from './markup.ts';

const PRESENTATION = 'ppt/presentation.xml';
/** Placeholders that repeat on every slide: its number, the date, the header and the footer. */
const FURNITURE = ['sldNum', 'dt', 'hdr', 'ftr'];

/** Each slide with its speaker's notes, in the order shown. File names don't follow that order. */
export function readPptx(bytes: Buffer, limits: ContentLimits): PageContent[] {
  const files = unpackXml(bytes);
  const [list] = elements('sldIdLst', parse(files, PRESENTATION));
  const slides = elements('sldId', list?.children ?? []);
  if (slides.length > limits.pages) throw new UnreadableDocument('too_many_pages');

  const links = linksFrom(files, PRESENTATION);
  return slides.map(({ attribs }) => {
    const slide = links.find(({ id }) => id === attribs['r:id']);
    if (!slide) throw new UnreadableDocument('damaged');
    const attached = linksFrom(files, slide.path);
    const ofKind = (wanted: string) => attached.filter(({ kind }) => kind === wanted);
    const pieces = [slide, ...ofKind('diagramData'), ...ofKind('notesSlide')];
    return { text: pieces.map(({ path }) => textIn(parse(files, path))).join('\n') };
  });
}

function parse(files: Unzipped, path: string): MarkupNode[] {
  const file = files[path];
  if (!file) throw new UnreadableDocument('damaged');
  return parseDocument(strFromU8(file), { xmlMode: true }).children;
}

function linksFrom(files: Unzipped, path: string) {
  const { dir, base } = posix.parse(path);
  const index = `${dir}/_rels/${base}.rels`;
  if (!files[index]) return [];
  return elements('Relationship', parse(files, index)).map(({ attribs }) => ({
    id: attribs.Id,
    kind: posix.basename(attribs.Type ?? ''),
    path: posix.resolve('/', dir, attribs.Target ?? '').slice(1),
  }));
}

const withoutPrefix = (name: string) => name.slice(name.indexOf(':') + 1);

const elements = (name: string, nodes: MarkupNode[]) =>
  DomUtils.findAll((element) => withoutPrefix(element.name) === name, nodes);

const textIn = (nodes: MarkupNode[]) => nodes.map(textOf).join('');

function textOf(node: MarkupNode): string {
  if (!DomUtils.isTag(node)) return '';
  const { children } = node;
  switch (withoutPrefix(node.name)) {
    case 't':
      return DomUtils.textContent(node);
    case 'r': {
      const baseline = parseInt(elements('rPr', children)[0]?.attribs.baseline ?? '0');
      return baseline > 0 ? raised(textIn(children)) : textIn(children);
    }
    case 'oMathPara':
    case 'oMath':
      return equationText(node);
    case 'br':
    case 'p':
      return `${textIn(children)}\n`;
    case 'tr':
      return tableRow(elements('tc', children).map(textOf));
    case 'sp': {
      const placeholder = elements('ph', children)[0]?.attribs.type ?? '';
      return FURNITURE.includes(placeholder) ? '' : `${textIn(children)}\n`;
    }
    case 'AlternateContent':
      // The same shape, once for each generation of PowerPoint.
      return children.map(textOf).find((text) => text.trim()) ?? '';
    default:
      return textIn(children);
  }
}
