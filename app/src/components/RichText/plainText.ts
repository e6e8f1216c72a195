import type { Token } from 'marked';
import { nodesOf, parseMarkdown, type MarkdownNode } from './parseMarkdown';

const joined = (tokens: Token[] | undefined, separator: string) =>
  nodesOf(tokens).map(wordsOf).filter(Boolean).join(separator);

function wordsOf(node: MarkdownNode): string {
  switch (node.type) {
    case 'list':
      return joined(node.items, '\n');
    case 'list_item':
    case 'blockquote':
      return joined(node.tokens, '\n');
    case 'table':
      return [node.header, ...node.rows]
        .map((row) => row.map((cell) => joined(cell.tokens, '')).join(', '))
        .join('\n');
    case 'br':
      return '\n';
    default:
      if ('tokens' in node && node.tokens) return joined(node.tokens, '');
      return 'text' in node ? node.text : '';
  }
}

/** Markdown's words without its markup, a line for each block. */
export const plainText = (source: string): string => joined(parseMarkdown(source), '\n');
