import { BOT_COLOURS, type MindNode } from '@lorefinch/core';
import { createParser } from '@/components/RichText/parse/createParser';
import { phraseWords } from '@/components/RichText/plainText';

const [GREEN, BLUE, PINK, AMBER, VIOLET, TEAL] = BOT_COLOURS;
const BRANCH_COLORS = [BLUE, GREEN, PINK, AMBER, TEAL];

/** A node of a mind map, with all that doesn't depend on where it is drawn. */
export interface Idea {
  id: string;
  depth: number;
  label: string;
  /** The label without its markup. */
  words: string;
  /** The words of the ideas above it, from the root down. */
  trail: string[];
  hasMaths: boolean;
  color: string;
  children: Idea[];
}

const hasMaths = (label: string) =>
  createParser()(label, { inline: true }).some((block) =>
    'spans' in block ? block.spans.some(({ formula }) => formula) : block.kind === 'formula',
  );

export function toIdea(
  { label, children }: MindNode,
  path: number[] = [],
  trail: string[] = [],
): Idea {
  const words = phraseWords(label);
  const [branch = -1] = path;
  return {
    id: ['root', ...path].join('.'),
    depth: path.length,
    label,
    words,
    trail,
    hasMaths: hasMaths(label),
    color: BRANCH_COLORS[branch % BRANCH_COLORS.length] ?? VIOLET,
    children: children.map((child, place) => toIdea(child, [...path, place], [...trail, words])),
  };
}

/** An idea and all below it, in reading order. */
export const ideasIn = (idea: Idea): Idea[] => [idea, ...idea.children.flatMap(ideasIn)];
