import { isLongerThan, MAX_LENGTH } from '@lorefinch/core';
import { after, before, gistOf, phrasesOf, plain, skip, type Cues } from './cues';

/** Anything longer is a sentence, and would make a poor name in Progress. */
const LONGEST_GUESS = 60;
// The stops of "E. coli", "St. Helena" and "vs." end no sentence.
const SENTENCE_BREAK = /(?<=[.!?])(?<!(?:^|[\s.])(?:\p{L}|\p{Lu}\p{Ll}|vs)\.)\s+/u;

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

function topicOfSentence(sentence: string, cues: Cues) {
  const gist = gistOf(sentence, cues);
  const isBareAnswer = !/\p{L}{2}/u.test(gist);
  const opensWith = (list: string) => after(list, gist) !== undefined;
  if (isBareAnswer || opensWith(cues.continuations) || opensWith(cues.aboutSelf)) return undefined;

  const mechanism = before(cues.howItWorks.closing, after(cues.howItWorks.opening, gist) ?? '');
  const named = mechanism ?? skip(cues.leadIns, gist);
  const topic = asTopic(before(cues.manners, named) ?? named, cues);
  if (!topic || isLongerThan(topic, LONGEST_GUESS)) return undefined;
  return { topic, isAsked: named !== gist || sentence.endsWith('?') };
}

/** Of several sentences, the last one that asks about something names the topic. */
export function topicOfMessage(text: string, cues: Cues): string | undefined {
  if (isPassage(text)) return undefined;
  const found = text.split(SENTENCE_BREAK).map((sentence) => topicOfSentence(sentence, cues));
  return found.filter((each) => found.length === 1 || each?.isAsked).at(-1)?.topic;
}
