const ENTITIES = new Map(
  Object.entries({ amp: '&', lt: '<', gt: '>', quot: '"', apos: "'", nbsp: ' ' }),
);
const STYLING =
  /^(?:(?:style|classDef|class|linkStyle|click) +[\p{L}\d_]|direction +[A-Z]{2}$|acc(?:Title|Descr)\b|::)/u;

export const isStyling = (statement: string) => STYLING.test(statement.trim());

/** The lines that say something, with their indentation. */
export const meaningfulLines = (source: string) =>
  source
    .replace(/^\s*---\r?\n[^]*?\n---/, '')
    .split(/\r?\n/)
    .filter((line) => line.trim() && !line.trim().startsWith('%%') && !isStyling(line));

const decode = (whole: string, name: string) =>
  /^\d{2,6}$/.test(name) ? String.fromCodePoint(Number(name)) : (ENTITIES.get(name) ?? whole);

/** A label as plain text, without Mermaid's quotes, tags, icons and escapes. */
export const cleanLabel = (raw: string) =>
  raw
    .trim()
    .replace(/^"`?([^]*?)`?"$/, '$1')
    .replace(/<\/?(?:b|i|u|em|strong|small|sub|code)>|<\/sup>|\*\*|\bfa:fa-[\w-]+/gi, '')
    .replace(/<sup>/gi, '^')
    .split(/<\/?br *\/?>|\\n/i)
    .map((line) =>
      line
        .replace(/(?:&#|[&#])(\w+);/g, decode)
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean)
    .join('\n');
