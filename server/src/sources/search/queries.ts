import { clip } from '@lorefinch/core';
import type { Conversation } from '../../prompts/chat-prompt.ts';
import { split } from '../split.ts';
import { isFragment, termsOf } from './terms.ts';

export interface Query {
  terms: { term: string; weight: number }[];
  /** How much its matches count beside those of the other queries. */
  weight: number;
  /** About how many hits are read for it, whatever the size of the material. */
  effort: number;
}

/** A word has several fragments, which together count about as much as it does. */
const FRAGMENT_WEIGHT = 0.3;
const MOST_TERMS = 600;
const EARLIER_QUESTIONS = 4;
const EARLIER_LENGTH = 200;

const ASKED = { weight: 1, effort: 5_000 };
const ASKED_EARLIER = { weight: 0.3, effort: 500 };
const LAST_REPLY = { weight: 0.15, effort: 500 };

function weightedTerms(text: string): Query['terms'] {
  let terms = [...new Set([...split(text)].flatMap((piece) => termsOf(piece)))];
  if (terms.length > MOST_TERMS) terms = terms.filter((term) => !isFragment(term));
  // The question in a long message comes before or after what was pasted.
  terms.splice(MOST_TERMS / 2, terms.length - MOST_TERMS);
  return terms.map((term) => ({ term, weight: isFragment(term) ? FRAGMENT_WEIGHT : 1 }));
}

/** What is asked now, then the earlier questions from the latest back, then the last reply. */
export function queriesOf(asked: string, earlier: Conversation): Query[] {
  const latest = (speaker: Conversation[number]['role'], count: number) =>
    earlier
      .filter(({ role }) => role === speaker)
      .slice(-count)
      .reverse()
      .map(({ text }) => weightedTerms(clip(text, EARLIER_LENGTH)));
  return [
    { ...ASKED, terms: weightedTerms(asked) },
    ...latest('user', EARLIER_QUESTIONS).map((terms) => ({ ...ASKED_EARLIER, terms })),
    ...latest('bot', 1).map((terms) => ({ ...LAST_REPLY, terms })),
  ];
}
