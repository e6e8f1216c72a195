import {
  ARTEFACT_TYPES,
  QUESTION_COUNT,
  type ArtefactRequest,
  type ArtefactType,
} from '@lorefinch/core';
import { after, before, gistOf, skip, type Cues } from './cues';
import { asTopic, isPassage } from './topic';

/** As much of a request as the learner has told. */
export type Wish = Pick<ArtefactRequest, 'artefactType'> & Partial<ArtefactRequest>;

const COUNT = /^(\d+)[ -]/;

/** Parts "with 5 questions on tides" into the number and the rest. */
function splitCount(words: string, { counts }: Cues) {
  const counted = after(counts.opening, words) ?? '';
  const count = COUNT.exec(counted)?.[1];
  const rest = count && after(counts.closing, counted.replace(COUNT, ''));
  return rest === undefined ? { rest: words } : { count, rest };
}

/** "…flashcards on osmosis". In "Summary statistics confuse me", no preposition follows the name. */
function readNamed(object: string, type: ArtefactType, cues: Cues) {
  const described = after(cues.names[type], object);
  if (described === undefined) return undefined;
  const { count, rest } = splitCount(skip(cues.qualities, described), cues);
  const subject = skip(cues.qualities, rest);
  return { count, words: subject && after(cues.prepositions, subject) };
}

/** Reads a message that asks for an artefact and for nothing else. */
export function readRequest(text: string, cues: Cues): Wish | undefined {
  if (isPassage(text)) return undefined;
  const gist = gistOf(text, cues);
  const wanted = after(cues.verbs, gist);
  const counted = skip(cues.modifiers, wanted ?? gist);
  const object = skip(cues.modifiers, counted.replace(COUNT, ''));
  // "Quiz on Friday, what should I revise?" only opens like a request.
  const isRemark = wanted === undefined && (gist.includes(',') || text.includes('?'));

  for (const artefactType of ARTEFACT_TYPES) {
    const named = isRemark ? undefined : readNamed(object, artefactType, cues);
    const words =
      after(cues.commands[artefactType], gist) ??
      named?.words ??
      before(cues.endings[artefactType], wanted ?? '');
    if (words === undefined) continue;
    const count = COUNT.exec(counted)?.[1] ?? named?.count;
    return {
      artefactType,
      topic: asTopic(skip(cues.prepositions, words), cues),
      questionCount: count
        ? Math.min(Math.max(Number(count), QUESTION_COUNT.min), QUESTION_COUNT.max)
        : undefined,
    };
  }
  return undefined;
}
