import { LiteElement } from 'mathjax-full/js/adaptors/lite/Element.js';
import { liteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor.js';
import { RegisterHTMLHandler } from 'mathjax-full/js/handlers/html.js';
import { TeX } from 'mathjax-full/js/input/tex.js';
import 'mathjax-full/js/input/tex/ams/AmsConfiguration.js';
import 'mathjax-full/js/input/tex/boldsymbol/BoldsymbolConfiguration.js';
import 'mathjax-full/js/input/tex/cancel/CancelConfiguration.js';
import 'mathjax-full/js/input/tex/configmacros/ConfigMacrosConfiguration.js';
import 'mathjax-full/js/input/tex/gensymb/GensymbConfiguration.js';
import 'mathjax-full/js/input/tex/mhchem/MhchemConfiguration.js';
import 'mathjax-full/js/input/tex/textmacros/TextMacrosConfiguration.js';
import { mathjax } from 'mathjax-full/js/mathjax.js';
import { SVG } from 'mathjax-full/js/output/svg.js';
import { remembering } from '../remembering';

export interface Shape {
  tag: string;
  attributes: Partial<Record<string, string>>;
  children: (Shape | string)[];
}

// No package here makes links, loads files or has `\def`.
const PACKAGES = [
  'base',
  'ams',
  'boldsymbol',
  'cancel',
  'configmacros',
  'gensymb',
  'mhchem',
  'textmacros',
];

// What is left in them that defines a macro, sets raw attributes or repeats without a bound.
const REFUSED = /\\(DeclareMathOperator|mmlToken|skew)|at\*?\s*\}\s*(\[[^\]]*\]\s*)?\{\s*\d{3}/;

const MACROS = {
  // A model can't know the theme, so its colours could be unreadable.
  color: ['', 1],
  textcolor: ['{#2}', 2],
  label: ['', 1],
  // MathJax's own tag needs a page's width.
  tag: ['\\qquad\\text{(#1)}', 1],
  // MathJax's own draws its argument twice, which doubles with each nesting.
  pmb: ['\\boldsymbol{#1}', 1],
  bm: ['\\boldsymbol{#1}', 1],
};

const UNITS_PER_EM = 1000;
const LARGEST_EM = { width: 500, height: 100 };
const FOREIGN_TEXT = /\\text\w*\{[^}]*[\u00c0-\u1fff\u2e80-\uffff]/;

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);

const glyphOutput = new SVG({ fontCache: 'none' });
// Leaves whole words to the device's font, which has other scripts and joins their letters.
const deviceFontOutput = new SVG({ fontCache: 'none', mtextFont: 'serif' });

const shapeOf = (element: LiteElement): Shape => ({
  tag: adaptor.kind(element),
  attributes: Object.fromEntries(
    adaptor.allAttributes(element).map(({ name, value }) => [name, value]),
  ),
  children: adaptor
    .childNodes(element)
    .map((child) => (child instanceof LiteElement ? shapeOf(child) : adaptor.value(child))),
});

/** MathJax breaks lines only inside an environment, and models often leave it out. */
function withEnvironment(tex: string) {
  if (!/\\\\/.test(tex) || /\\(begin|substack)/.test(tex)) return tex;
  const name = tex.includes('&') ? 'aligned' : 'gathered';
  return `\\begin{${name}}${tex}\\end{${name}}`;
}

function draw(tex: string, display: boolean) {
  // A parser of its own, so that nothing carries over from one formula to the next.
  const InputJax = new TeX({
    packages: PACKAGES,
    macros: MACROS,
    formatError: (_: unknown, error: Error) => {
      throw error;
    },
  });
  const OutputJax = FOREIGN_TEXT.test(tex) ? deviceFontOutput : glyphOutput;
  // Models write "50%" and mean no comment.
  const source = withEnvironment(tex).replace(/(?<!\\)%/g, '\\%');
  const container = mathjax
    .document('', { InputJax, OutputJax })
    .convert(source, { display }) as LiteElement;
  return shapeOf(adaptor.firstChild(container) as LiteElement);
}

export function viewBoxOf({ attributes }: Shape) {
  const [x = 0, y = 0, width = 0, height = 0] = attributes.viewBox?.split(' ').map(Number) ?? [];
  return { x, y, width, height };
}

/** A formula's drawing and its size in ems, with `depth` below the baseline. Null for broken TeX. */
export const typeset = remembering(300, (tex: string, display: boolean) => {
  if (REFUSED.test(tex)) return null;
  try {
    const svg = draw(tex, display);
    const box = viewBoxOf(svg);
    const width = box.width / UNITS_PER_EM;
    const height = box.height / UNITS_PER_EM;
    const fits = width > 0 && width <= LARGEST_EM.width && height <= LARGEST_EM.height;
    return fits ? { svg, width, height, depth: height + box.y / UNITS_PER_EM } : null;
  } catch {
    return null;
  }
});
