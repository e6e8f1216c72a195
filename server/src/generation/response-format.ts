import { PAYLOAD_SCHEMAS, questionSchema, type ArtefactType } from '@lorefinch/core';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import type { ResponseFormat } from '../model/language-model.ts';

type JsonSchema = ReturnType<typeof convertSchema>;

/** A mind map is asked for with two levels below its root, although a third is accepted. */
const MAX_NESTED_LISTS = 2;

const TEXT: JsonSchema = { type: 'string' };

const isSchema = (value: unknown): value is JsonSchema => typeof value === 'object';

/** Keeps to the few keywords that every provider's strict mode knows. */
function strict(schema: JsonSchema, listsAbove: number, fewestItems = 1): JsonSchema {
  const { type, properties, items, minItems, maxItems, minimum, maximum } = schema;
  if (isSchema(items)) {
    const size = minItems === maxItems ? { minItems, maxItems } : { minItems: fewestItems };
    return { type, items: strict(items, listsAbove + 1), ...size };
  }
  if (!properties) return { type, minimum, maximum };

  const asked: Record<string, JsonSchema> = {};
  for (const [name, property] of Object.entries(properties)) {
    if (name === 'id' || !isSchema(property)) continue;
    if (!property.items || listsAbove < MAX_NESTED_LISTS)
      asked[name] = strict(property, listsAbove, fewestItems);
  }
  return { type, properties: asked, required: Object.keys(asked), additionalProperties: false };
}

/** A model writes the fields in this order: it works the answer out, then quotes it, then counts. */
function quizFields(): JsonSchema['properties'] {
  const {
    options = {},
    correctIndex = {},
    ...working
  } = convertSchema(questionSchema).properties ?? {};
  const properties = { ...working, options, correctText: TEXT, correctIndex };
  return { questions: { type: 'array', minItems: 1, items: { type: 'object', properties } } };
}

/** Without `fewestItems`, a small model may close the list after one, as the prompt's form does. */
export function responseFormat(type: ArtefactType, fewestItems?: number): ResponseFormat {
  const fields = type === 'quiz' ? quizFields() : convertSchema(PAYLOAD_SCHEMAS[type]).properties;
  // The title comes first, because a quiz is stored from its first question on.
  const properties = { title: TEXT, ...fields };
  return { name: type, schema: strict({ type: 'object', properties }, 0, fewestItems) };
}
