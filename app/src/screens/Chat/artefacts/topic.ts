import { isLongerThan, MAX_LENGTH } from '@lorefinch/core';
import { after, before, gistOf, phrasesOf, plain, skip, type Cues } from './cues';

/** A pasted passage is neither a topic nor a request. */
export const isPassage = (text: string) =>
  text.includes('\n') || isLongerThan(text, MAX_LENGTH.topic);

/** The words as a topic, unless they only point back, as "this" and "why is that" do. */
export function asTopic(words: string, cues: Cues): string | undefined {
  const empty = phrasesOf(cues.emptyWords);
  const names = (word: string) => word !== '' && !empty.includes(word);
  if (
    !plain(words)
      .split(/[\s,.!?]+/)
      .some(names)
  )
    return undefined;
  // A variable or a term such as "pH" keeps its case.
  return words.replace(/^\p{Ll}(?=\p{Ll})/u, (letter) => letter.toUpperCase());
}

export function topicOfMessage(text: string, cues: Cues): string | undefined {
  if (isPassage(text)) return undefined;
  const gist = gistOf(text, cues);
  const isBareAnswer = !/\p{L}{2}/u.test(gist);
  if (isBareAnswer || after(cues.continuations, gist) !== undefined) return undefined;

  const mechanism = before(cues.howItWorks.closing, after(cues.howItWorks.opening, gist) ?? '');
  const named = mechanism ?? skip(cues.leadIns, gist);
  return asTopic(before(cues.manners, named) ?? named, cues);
}
