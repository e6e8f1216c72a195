import { mixed, type InferType, type Schema } from 'yup';
import { MAX_ITEMS, MAX_LENGTH, MIND_MAP_LEVELS, QUIZ_OPTIONS } from '../limits.ts';
import { listOf, record, requiredText, uuid, wholeNumber } from '../validation/fields.ts';
import { problem } from '../validation/problems.ts';

export const ARTEFACT_TYPES = ['quiz', 'summary', 'flashcards', 'mindmap', 'steps'] as const;
export type ArtefactType = (typeof ARTEFACT_TYPES)[number];

const passage = requiredText(MAX_LENGTH.artefactPassage);
const phrase = requiredText(MAX_LENGTH.artefactPhrase);

export const questionSchema = record({
  prompt: passage,
  options: listOf(phrase, QUIZ_OPTIONS, QUIZ_OPTIONS),
  explanation: passage,
  correctIndex: wholeNumber(0, QUIZ_OPTIONS - 1).defined(problem('required')),
});

/** The server gives an `id` to a card that comes without one. It stays through edits. */
export const cardSchema = record({ id: uuid(), front: passage, back: passage });

export const stepSchema = record({ title: phrase, text: passage });

export interface MindNode {
  label: string;
  children: MindNode[];
}

const mindNode = (levelsBelow: number): Schema<MindNode> =>
  record({
    label: phrase,
    children: (levelsBelow > 0
      ? listOf(mindNode(levelsBelow - 1), 0, MAX_ITEMS.branches)
      : listOf(mixed<MindNode>().defined(), 0, 0)
    )
      .optional()
      .default([]),
  });

function countNodes(node: unknown, levelsBelow: number): number {
  const children: unknown = (node as Partial<MindNode> | null | undefined)?.children;
  if (levelsBelow === 0 || !Array.isArray(children)) return 1;
  return children.reduce<number>((sum, child) => sum + countNodes(child, levelsBelow - 1), 1);
}

// An oversized map is refused without a look at its labels, which could take seconds.
const mindMapRoot = mindNode(MIND_MAP_LEVELS).when('.', ([root], schema) =>
  countNodes(root, MIND_MAP_LEVELS) > MAX_ITEMS.nodes
    ? mixed().test('size', problem('too_many', MAX_ITEMS.nodes), () => false)
    : schema,
);

export const PAYLOAD_SCHEMAS = {
  quiz: record({ questions: listOf(questionSchema, 1, MAX_ITEMS.questions) }),
  summary: record({ text: requiredText(MAX_LENGTH.note) }),
  flashcards: record({ cards: listOf(cardSchema, 1, MAX_ITEMS.cards) }),
  mindmap: record({ root: mindMapRoot }),
  steps: record({ steps: listOf(stepSchema, 1, MAX_ITEMS.steps) }),
};

export type Question = InferType<typeof questionSchema>;
export type Flashcard = InferType<typeof cardSchema> & { id: string };
export type Step = InferType<typeof stepSchema>;

/** Each type's payload as it is stored. */
export interface Payloads {
  quiz: { questions: Question[] };
  summary: { text: string };
  flashcards: { cards: Flashcard[] };
  mindmap: { root: MindNode };
  steps: { steps: Step[] };
}

export type TypedPayload<Type extends ArtefactType = ArtefactType> = {
  [T in Type]: { type: T; payload: Payloads[T] };
}[Type];
