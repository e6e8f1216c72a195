import { DomUtils } from 'htmlparser2';
import type { MarkupNode } from './markup.ts';

const grouped = (text: string) => (/^(\d+|.)$/u.test(text) ? text : `(${text})`);
const script = (sign: string, text: string) => text && sign + grouped(text);

/** An Office equation on one line, as it would be typed: (a+b)/2, x^2 or √(2g). */
export function equationText(node: MarkupNode): string {
  if (!DomUtils.isTag(node)) return '';
  const named = (name: string, nodes = node.children) =>
    DomUtils.getElementsByTagName(name, nodes, false);
  const parts = (name: string) => named(`m:${name}`).map(equationText);
  const part = (name: string) => parts(name).join('');
  const setting = (name: string) =>
    named(`m:${name}`, named(`${node.name}Pr`)[0]?.children ?? [])[0]?.attribs['m:val'];
  const scripts = () => script('_', part('sub')) + script('^', part('sup'));

  switch (node.name) {
    case 'm:t':
      // PowerPoint stores x as the italic 𝑥, which nobody types in a question.
      return DomUtils.textContent(node).replace(/[\u{1D400}-\u{1D7FF}ℎ]/gu, (letter) =>
        letter.normalize('NFKC'),
      );
    case 'm:f': {
      const bar = setting('type') === 'noBar' ? ' choose ' : '/';
      return `(${grouped(part('num'))}${bar}${grouped(part('den'))})`;
    }
    case 'm:sSub':
    case 'm:sSup':
    case 'm:sSubSup':
      return part('e') + scripts();
    case 'm:sPre':
      return `(${scripts()})${part('e')}`;
    case 'm:rad':
      return part('deg') ? `(${part('e')})^(1/${grouped(part('deg'))})` : `√(${part('e')})`;
    case 'm:nary':
      return `${setting('chr') ?? '∫'}${scripts()} ${part('e')}`;
    case 'm:d': {
      const inside = parts('e').join(setting('sepChr') ?? '|');
      return `${setting('begChr') ?? '('}${inside}${setting('endChr') ?? ')'}`;
    }
    case 'm:func':
      return `${part('fName')}(${part('e')})`;
    case 'm:limLow':
      return part('e') + script('_', part('lim'));
    case 'm:limUpp':
      return part('e') + script('^', part('lim'));
    case 'm:acc':
      return grouped(part('e')) + (setting('chr') ?? '\u0302');
    case 'm:bar':
      return `bar(${part('e')})`;
    case 'm:m':
      return parts('mr').join('; ');
    case 'm:mr':
      return parts('e').join(', ');
    case 'm:eqArr':
      return parts('e').join('; ');
    case 'm:oMathPara':
      return parts('oMath').join('; ');
    case 'w:del':
      return '';
    default:
      return node.children.map(equationText).join('');
  }
}
