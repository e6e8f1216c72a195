import { randomUUID } from 'node:crypto';
import {
  cardSchema,
  MAX_ITEMS,
  MIND_MAP_LEVELS,
  PAYLOAD_SCHEMAS,
  stepSchema,
  type ArtefactType,
  type MindNode,
  type TypedPayload,
} from '@lorefinch/core';
import { field } from '../model/wire.ts';
import type { JsonDocument } from './json/document.ts';
import { asText, ifValid } from './values.ts';

interface PayloadReader {
  /** A key by which JSON of this type is told from any other in the reply. */
  key: string;
  read: (document: JsonDocument) => TypedPayload | undefined;
}

const textsOf = (item: unknown, ...keys: string[]) =>
  Object.fromEntries(keys.map((key) => [key, asText(field(item, key))]));

/** Also looks inside a wrapper, such as `{"summary": {"text": …}}`. */
const unwrapped = (value: unknown, key: string) =>
  field(value, key) ??
  Object.keys(value ?? {})
    .map((name) => field(field(value, name), key))
    .find(Boolean);

function mindNode(value: unknown, levelsBelow: number): MindNode | undefined {
  const label = asText(field(value, 'label') ?? value);
  if (!label) return undefined;
  const below = field(value, 'children');
  const children =
    levelsBelow > 0 && Array.isArray(below)
      ? below.flatMap((child) => mindNode(child, levelsBelow - 1) ?? [])
      : [];
  return { label, children: children.slice(0, MAX_ITEMS.branches) };
}

/** The whole cards of a deck that was cut off are still a deck. */
function readDeck({ items }: JsonDocument): TypedPayload | undefined {
  const sound = items.flatMap((item) => ifValid(cardSchema, textsOf(item, 'front', 'back')) ?? []);
  const distinct = new Map(sound.map((card) => [JSON.stringify(card), card]));
  const cards = [...distinct.values()]
    .slice(0, MAX_ITEMS.cards)
    .map((card) => ({ ...card, id: randomUUID() }));
  return cards.length > 0 ? { type: 'flashcards', payload: { cards } } : undefined;
}

function readSteps({ items, isCut }: JsonDocument): TypedPayload | undefined {
  const steps = items.flatMap((item) => ifValid(stepSchema, textsOf(item, 'title', 'text')) ?? []);
  const payload = ifValid(PAYLOAD_SCHEMAS.steps, { steps });
  return payload && !isCut ? { type: 'steps', payload } : undefined;
}

function readSummary({ value }: JsonDocument): TypedPayload | undefined {
  const payload = ifValid(PAYLOAD_SCHEMAS.summary, { text: asText(unwrapped(value, 'text')) });
  return payload && { type: 'summary', payload };
}

function readMindMap({ value }: JsonDocument): TypedPayload | undefined {
  const root = mindNode(unwrapped(value, 'root') ?? value, MIND_MAP_LEVELS);
  const payload = ifValid(PAYLOAD_SCHEMAS.mindmap, { root });
  return payload?.root.children.length ? { type: 'mindmap', payload } : undefined;
}

export const PAYLOAD_READERS: Record<Exclude<ArtefactType, 'quiz'>, PayloadReader> = {
  flashcards: { key: 'front', read: readDeck },
  steps: { key: 'text', read: readSteps },
  summary: { key: 'text', read: readSummary },
  mindmap: { key: 'label', read: readMindMap },
};
