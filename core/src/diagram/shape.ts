import { cleanLabel } from './text.ts';

/** Each opening with its closing, the longest first. */
const BRACKETS = [
  '((( )))',
  '(( ))',
  '([ ])',
  '[[ ]]',
  '[( )]',
  '{{ }}',
  '[/ /]',
  '[/ \\]',
  '[\\ \\]',
  '[\\ /]',
  ')) ((',
  '[ ]',
  '( )',
  '{ }',
  '> ]',
  ') (',
].map((pair) => pair.split(' '));

/** Models often leave brackets unquoted in a label, so those that pair up are passed over. */
function findClosing(text: string, start: number, closing: string): number | undefined {
  const quoted = /^ *"[^"]*"/.exec(text.slice(start))?.[0] ?? '';
  let depth = 0;
  for (let at = start + quoted.length; at < text.length && depth >= 0; at++) {
    if (depth === 0 && text.startsWith(closing, at)) return at;
    if ('([{'.includes(text.charAt(at))) depth++;
    if (')]}'.includes(text.charAt(at))) depth--;
  }
  return undefined;
}

/** Reads the bracketed label that `text` starts with. */
export function readShape(text: string) {
  const attributes = /^@\{(?:"[^"]*"|[^"}])*\}/.exec(text)?.[0];
  if (attributes) {
    return {
      label: cleanLabel(/label: *("[^"]*"|[^,}]*)/.exec(attributes)?.[1] ?? ''),
      isDecision: /shape: *(?:diam|decision|question)/.test(attributes),
      length: attributes.length,
    };
  }
  for (const [opening = '', closing = ''] of BRACKETS) {
    const end = text.startsWith(opening) && findClosing(text, opening.length, closing);
    if (!end) continue;
    return {
      label: cleanLabel(text.slice(opening.length, end)),
      isDecision: opening === '{',
      length: end + closing.length,
    };
  }
  return undefined;
}
