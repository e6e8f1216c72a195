import { OPERATORS, SYMBOLS } from './texSigns';

const TOKEN = /\\[a-zA-Z]+|\\?[^]/gu;
const DEEPEST = 40;
const SCRIPTABLE = '0123456789+−=()nix°′';
const SCRIPTS = { '^': '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁼⁽⁾ⁿⁱˣ°′', _: '₀₁₂₃₄₅₆₇₈₉₊₋₌₍₎ₙᵢₓ°′' };
const ONLY_LOOKS =
  /^(text.*|math.*|.*style|[bB]igg?[lr]?|(over|under)(line|brace)|left|right|boxed|boldsymbol|operatorname|limits|hline|vec|hat|bar|cancel|pu|!)$/;

const grouped = (text: string) => (/^[^ +−/]*$/.test(text) ? text : `(${text})`);

function scripted(mark: keyof typeof SCRIPTS, text: string) {
  const signs = Array.from(text.replaceAll(' ', '')).map(
    (sign) => SCRIPTS[mark][SCRIPTABLE.indexOf(sign)],
  );
  return signs.every(Boolean) ? signs.join('') : (mark === '^' ? mark : ' ') + grouped(text);
}

const chemistry = (text: string) =>
  text
    .replace(/<=>|<−>/g, '⇌')
    .replaceAll('−>', '→')
    .replace(/(?<=[a-z)\]])\d+/gi, (count) => scripted('_', count));

/** A formula as a person would type it: `x^2 - \frac{1}{2}` gives "x² − 1/2". */
export function readableTex(tex: string): string {
  const tokens = tex.match(TOKEN) ?? [];
  let position = 0;

  function readUntil(closer: string | undefined, depth: number) {
    let text = '';
    while (position < tokens.length && tokens[position] !== closer) text += readOne(depth);
    position++;
    return text;
  }

  function readOne(depth: number): string {
    const token = tokens[position++] ?? '';
    if (depth > DEEPEST || token === '}') return '';
    const argument = () => {
      while (tokens[position] === ' ') position++;
      return readOne(depth + 1).trim();
    };
    if (token === '{') return readUntil('}', depth + 1);
    if (token === '^' || token === '_') return scripted(token, argument());
    if (!token.startsWith('\\')) return token.replace('-', '−').replace(/[&~]/, ' ');

    const name = token.slice(1);
    if (/^[dtc]?frac$/.test(name))
      return `${grouped(argument())}/${grouped(argument()).replace(/^\d+[a-z].*/i, '($&)')}`;
    if (name === 'binom') return `C(${argument()}, ${argument()})`;
    if (name === 'ce') return chemistry(argument());
    if (name === 'sqrt') {
      const degree = tokens[position] === '[' ? readUntil(']', depth + 1).slice(1) : '';
      return `${scripted('^', degree)}√${grouped(argument())}`;
    }
    if (/^(begin|end|color|textcolor|hspace|phantom|label|tag)$/.test(name)) {
      if (argument() === 'array' && name === 'begin') argument();
      return '';
    }
    if (name === '\\') return '; ';
    if (/^([,;:]|q?quad)$/.test(name)) return ' ';
    if (ONLY_LOOKS.test(name)) return '';
    return SYMBOLS.get(name) ?? (name.length > 1 ? ` ${OPERATORS.get(name) ?? name} ` : name);
  }

  return readUntil(undefined, 0).replace(/\s+/g, ' ').replaceAll(' ;', ';').trim();
}
