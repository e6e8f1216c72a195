import { Marked, type MarkedToken, type Token } from 'marked';

export type MarkdownNode = MarkedToken;

// In a chat, a line break is meant as one.
const markdown = new Marked({ gfm: true, breaks: true });

/** marked's `Token` admits any extension's tokens. Ours are all in `MarkdownNode`. */
export const nodesOf = (tokens: Token[] = []) => tokens as MarkdownNode[];

export function parseMarkdown(source: string): MarkdownNode[] {
  return nodesOf(markdown.lexer(source)).filter(({ type }) => type !== 'space' && type !== 'def');
}
