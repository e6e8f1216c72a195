import { blocksOf, paragraphBlocks } from './blocks';
import { tagCitations, type Cited } from './citations';
import { directionOf } from './direction';
import { blockTokens } from './lexer';
import { FENCED, shield } from './shield';
import type { Block } from './types';

const MAY_HOLD_MARKUP = /[\n\r\\`*_[<|~&$]|:\/\/|www\.|^\s*([-+#>]|\d+[.)] )/;
const FENCE_OR_GAP = new RegExp(`${FENCED.source}|\\n[ \\t]*\\n(?=\\S)`, 'gm');
const LIST_ITEM = /^([-*+]|\d{1,9}[.)])( |$)/m;

interface ParseOptions {
  /** A single line is a phrase, and starts no list, heading or quote. */
  inline?: boolean;
  /** Given while more text is on its way: completes the marks left open in the last section. */
  mend?: (section: string) => string;
  cited?: Cited;
}

/** Cuts at blank lines, other than those inside a fence or between a list's items. */
function sectionsOf(text: string): string[] {
  const starts = [0];
  let previousGap = 0;
  for (const { 0: found, 1: fence, index } of text.matchAll(FENCE_OR_GAP)) {
    if (fence) continue;
    const next = index + found.length;
    const startsItem = text.slice(next, next + 12).search(LIST_ITEM) === 0;
    if (!startsItem || !LIST_ITEM.test(text.slice(previousGap, index))) starts.push(next);
    previousGap = next;
  }
  return starts.map((start, index) => text.slice(start, starts[index + 1]).trimEnd());
}

/** Gives back the earlier object for each block that is unchanged, so that React skips it. */
const reusing = (earlier: Block[], blocks: Block[]) =>
  blocks.map((block, index) => {
    const twin = earlier[index];
    return twin && JSON.stringify(twin) === JSON.stringify(block) ? twin : block;
  });

/** Makes a parser that remembers its last text, and parses only the sections that differ from it. */
export function createParser() {
  let sections: { source: string; isOpen: boolean; blocks: Block[] }[] = [];

  return (text: string, { inline, mend, cited = [] }: ParseOptions = {}): Block[] => {
    const phrase = text.trim();
    if (!phrase) return [];
    if (cited.length === 0 && !MAY_HOLD_MARKUP.test(phrase))
      return [{ kind: 'paragraph', direction: directionOf(phrase), spans: [{ text: phrase }] }];
    if (inline && !phrase.includes('\n')) return paragraphBlocks(shield(phrase));

    sections = sectionsOf(tagCitations(shield(text), cited)).map((source, index, { length }) => {
      const isOpen = mend !== undefined && index === length - 1;
      const earlier = sections[index];
      if (earlier?.source === source && earlier.isOpen === isOpen) return earlier;
      const blocks = blocksOf(blockTokens(isOpen ? mend(source) : source), isOpen);
      return { source, isOpen, blocks: reusing(earlier?.blocks ?? [], blocks) };
    });
    return sections.flatMap(({ blocks }) => blocks);
  };
}
