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

/** "…flashcards on osmosis". In "Summary statistics confuse me", no preposition follows the name. */
function wordsAfterName(object: string, type: ArtefactType, cues: Cues) {
  const rest = after(cues.names[type], object);
  return rest && after(cues.prepositions, rest);
}

/** Reads a message that asks for an artefact and for nothing else. */
export function readRequest(text: string, cues: Cues): Wish | undefined {
  if (isPassage(text)) return undefined;
  const gist = gistOf(text, cues);
  const wanted = after(cues.verbs, gist);
  const counted = skip(cues.modifiers, wanted ?? gist);
  const count = COUNT.exec(counted)?.[1];
  const object = skip(cues.modifiers, counted.replace(COUNT, ''));
  // "Quiz on Friday, what should I revise?" only opens like a request.
  const isRemark = wanted === undefined && (gist.includes(',') || text.includes('?'));

  for (const artefactType of ARTEFACT_TYPES) {
    const words =
      after(cues.commands[artefactType], gist) ??
      (isRemark ? undefined : wordsAfterName(object, artefactType, cues)) ??
      before(cues.endings[artefactType], wanted ?? '');
    if (words === undefined) continue;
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
