import { toStorable } from '../../model/storable-text.ts';

/** Commands that start like `\n` or `\t`, and whose remainder starts no line of ordinary text. */
const CLEARLY_TEX =
  /^(?:n(?:abla|eq|otin|ewline|onumber|olimits|atural|[ew]arrow|[lg]eq(?:slant)?|less|gtr|cong|parallel|exists|su[bp]seteq|(?:[Ll]eft|[Rr]ight|[Ll]eftright)arrow)|t(?:heta|imes|anh|ilde|frac|binom|herefore|hinspace|riangle\w*|woheadrightarrow|ext(?:bf|it|rm|tt|sf|sc|up|style|color|normal|degree|mu|su(?:b|per)script)))$/;
/** Commands that could as well be a break before "u = 3", "e.g." or "an". */
const TEX_IN_MATHS = /^(?:n(?:u|e|i|eg|ot|mid|sim|orm)|t(?:o|op|an|au|ag|g|r|t|ext|iny))$/;
const TEX_BY_SEQUEL = /^(?:t(?:ext|ag)\{|(?:tan|tau|to|neg) ?(?:[(_^]|\\(?![nt])|\\theta))/;

const FOLDER = String.raw`\\(?!n(?![a-z]))[\p{L}\d_.$~-]+(?: [A-Z(][\w)]*)*`;
/** The stretches of a raw string in which a backslash is read in a way of its own. */
const STRETCH = new RegExp(
  [
    '(?<block>```[^]*?```)',
    '(?<code>`[^`\\n]{1,80}`)',
    String.raw`(?<maths>\$\$[^]*?\$\$|\$(?!\s)[^$]+(?<!\s|\\n)\$(?!\d)|(?<!\d ?)\$ [^$]{1,200} \$(?!\d)|\\{1,2}\([^]{0,500}?\\\)|\\{1,2}\[[^]{0,2000}?\\\])`,
    String.raw`(?<path>(?:\b[C-PR-Z]:|%\w+%)(?:${FOLDER})+)`,
    String.raw`\\\\\$|\\u[\da-fA-F]{4}|\\[^]`,
  ].join('|'),
  'gu',
);
/** "Vitamin C:\nfound in fruit" has a drive letter, but no other sign of a path. */
const SIGN_OF_PATH = /\\[^n]|\w\w\.\w{2,4}\b|\\n(?:ew|otes|ode)/;
const ESCAPE = /\\(?:u[\da-fA-F]{4}|[^])/g;
const LONGEST_COMMAND = 24;

const MEANINGS: Partial<Record<string, string>> = {
  n: '\n',
  t: '\t',
  r: '\r',
  '"': '"',
  "'": "'",
  '/': '/',
  '\\': '\\',
};

/** `\b` and `\f` stay as they are, like any escape that JSON lacks: nobody means a backspace. */
const meaningOf = (escape: string) =>
  /^\\u./.test(escape)
    ? String.fromCharCode(parseInt(escape.slice(2), 16))
    : (MEANINGS[escape.slice(1)] ?? escape);

const wordOf = (sequel: string) => /^[a-z]*/i.exec(sequel)?.[0] ?? '';
const sequelAt = (text: string, index: number) => text.slice(index + 1, index + LONGEST_COMMAND);

const isTex = (sequel: string) =>
  /^r[a-zV]/.test(sequel) || CLEARLY_TEX.test(wordOf(sequel)) || TEX_BY_SEQUEL.test(sequel);

const decode = (raw: string, isLiteral: (sequel: string, index: number) => boolean) =>
  raw.replace(ESCAPE, (escape, index: number) =>
    isLiteral(sequelAt(raw, index), index) ? escape : meaningOf(escape),
  );

function decodeMaths(raw: string): string {
  const isSetOnLines = /\\n(?:\$\$|\\+\])$/.test(raw);
  const hasRealBreaks = (isSetOnLines || raw.includes('\\\\begin')) && /\\\\[a-z]{2}/.test(raw);
  const hasBareRows = /(?<!\\)\\begin/.test(raw) && !raw.includes('\\\\\\\\');
  return decode(raw, (sequel, index) => {
    if (sequel.startsWith('\\')) return hasBareRows;
    const isBreak = hasRealBreaks || (isSetOnLines && index <= '\\\\['.length);
    return isTex(sequel) || (!isBreak && TEX_IN_MATHS.test(wordOf(sequel)));
  });
}

/**
 * Reads the inside of a JSON string as its writer meant it. Models forget to double backslashes, and
 * a JSON parser would silently turn `\times` into a tab and "imes".
 */
export function unescapeString(raw: string): string {
  let text = '';
  let at = 0;
  for (const { 0: stretch, index, groups = {} } of raw.matchAll(STRETCH)) {
    text += raw.slice(at, index);
    at = index + stretch.length;
    if (groups.maths) text += decodeMaths(stretch);
    else if (groups.block)
      text += decode(
        stretch,
        (sequel) => CLEARLY_TEX.test(wordOf(sequel)) || /^r[a-z]/.test(sequel),
      );
    // Code within a line can hold no break or tab, so there `\n` is meant to be seen.
    else if (groups.code) text += decode(stretch, (sequel) => /^[nrt]/.test(sequel));
    else if (groups.path) text += SIGN_OF_PATH.test(stretch) ? stretch : decode(stretch, isTex);
    else text += isTex(sequelAt(raw, index)) ? stretch : decode(stretch, () => false);
  }
  return toStorable(text + raw.slice(at));
}
