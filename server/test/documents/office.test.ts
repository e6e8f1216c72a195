import { expect, test } from 'vitest';
import { docx, link, pptx, read, textOf } from './files.ts';

const paragraph = (ns, text, more = '') =>
  `<${ns}:p><${ns}:r><${ns}:t>${text}</${ns}:t></${ns}:r>${more}</${ns}:p>`;
const table = (ns, ...cells) =>
  `<${ns}:tbl><${ns}:tr>${cells.map((cell) => `<${ns}:tc>${paragraph(ns, cell)}</${ns}:tc>`).join('')}</${ns}:tr></${ns}:tbl>`;
const twice = (xml) =>
  `<mc:AlternateContent><mc:Choice>${xml}</mc:Choice><mc:Fallback>${xml}</mc:Fallback></mc:AlternateContent>`;
const shape = (text, type = 'body') => `<p:sp><p:ph type="${type}"/>${paragraph('a', text)}</p:sp>`;

test('a Word file gives its tables, exponents, footnotes and each text box once', async () => {
  const box = `<w:pict><v:shape><v:textbox><w:txbxContent>${paragraph('w', 'Boxed')}</w:txbxContent></v:textbox></v:shape></w:pict>`;
  const body = [
    paragraph('w', 'Salt &amp; water', '<w:r><w:footnoteReference w:id="1"/></w:r>'),
    table('w', 'Sodium', 'Na'),
    paragraph(
      'w',
      '10',
      '<w:r><w:rPr><w:vertAlign w:val="superscript"/></w:rPr><w:t>23</w:t></w:r>',
    ),
    `<w:p><w:r>${twice(box)}</w:r></w:p>`,
  ];
  const file = docx(body.join(''), `<w:footnote w:id="1">${paragraph('w', 'Brine')}</w:footnote>`);
  expect(await textOf('a.docx', file)).toBe(
    'Salt & water\n\nSodium | Na\n\n10^23\n\nBoxed\n\n- Brine',
  );
});

test('slides are numbered as shown, not as stored', async () => {
  const order = [1, 2, 11, 3, 4, 5, 6, 7, 8, 9, 10];
  expect(await read('a.pptx', pptx(order.map((n) => [n, shape(`Topic ${n}`)])))).toEqual({
    format: 'pptx',
    pageCount: 11,
    textlessPages: [],
    parts: order.map((n, index) => ({ page: index + 1, text: `Topic ${n}` })),
  });
});

test('a slide gives its groups, tables and notes, without its number', async () => {
  const slide = `<p:grpSp>${shape('Tides')}${twice(shape('Moon'))}</p:grpSp>${table('a', 'High', 'Noon')}`;
  const file = pptx([[1, slide]], {
    'ppt/slides/_rels/slide1.xml.rels': link('r1', 'notesSlide', '../notesSlides/notes7.xml'),
    'ppt/notesSlides/notes7.xml': shape('Ask why') + shape('1', 'sldNum'),
  });
  expect(await textOf('a.pptx', file)).toBe('Tides\n\nMoon\n\nHigh | Noon\n\nAsk why');
});

test('an equation is read on one line, in Word and on a slide', async () => {
  const m = (name, ...inside) => `<m:${name}>${inside.join('')}</m:${name}>`;
  const run = (text) => m('r', m('t', text));
  const square = m('sSup', m('e', run('𝑣')), m('sup', run('2')));
  const root = m('rad', m('deg'), m('e', run('2g')));
  const equation = m(
    'oMath',
    run('h&lt;'),
    m('f', m('num', square, run('+1')), m('den', run('4'))),
    root,
  );
  const text = 'So h<((v^2+1)/4)√(2g)';

  expect(await textOf('a.docx', docx(paragraph('w', 'So ', equation)))).toBe(text);
  expect(await textOf('a.docx', docx(paragraph('w', 'So ', m('oMathPara', equation))))).toBe(text);
  expect(await textOf('a.pptx', pptx([[1, paragraph('a', 'So ', equation)]]))).toBe(text);
});
