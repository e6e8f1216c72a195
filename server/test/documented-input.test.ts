import fc from 'fast-check';
import { expect, it } from 'vitest';
import { hashCheaply } from './support/cheap-hashing.ts';
import { readOperations, setScene } from './support/operations.ts';
import { startSite } from './support/site.ts';

hashCheaply();
const site = await startSite();
const sharedScene = await setScene(site);

const FORMATS = {
  uuid: fc.uuid(),
  email: fc.emailAddress(),
  'date-time': fc
    .date({ min: new Date('0000-01-01'), max: new Date('9999-12-31'), noInvalidDate: true })
    .map((date) => date.toISOString()),
};

const TYPES = {
  null: () => fc.constant(null),
  boolean: () => fc.boolean(),
  integer: ({ minimum: min, maximum: max }) => fc.integer({ min, max }),
  string: ({ format }) => FORMATS[format] ?? fc.string({ unit: 'grapheme' }),
  array: ({ items, minItems: minLength, maxItems: maxLength }, good) =>
    fc.array(allowedBy(items, good), { minLength, maxLength }),
  object: ({ properties, required = [] }, good) => {
    // Most values are good ones, or a request would seldom get past its first check.
    const fieldOf = ([name, schema]) => {
      const usual = { arbitrary: fc.constant(good[name]), weight: name in good ? 3 : 0 };
      return [name, fc.oneof(usual, allowedBy(schema, good))];
    };
    const fields = Object.fromEntries(Object.entries(properties).map(fieldOf));
    return fc.record(fields, { requiredKeys: required });
  },
};

/** Any value that a JSON Schema allows. */
function allowedBy(schema, good) {
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (!schema.type) return fc.jsonValue({ maxDepth: 3 });
  return fc.oneof(...[schema.type].flat().map((type) => TYPES[type](schema, good)));
}

const queryOf = ({ parameters }) => ({
  type: 'object',
  properties: Object.fromEntries(
    parameters.filter((each) => each.in === 'query').map(({ name, schema }) => [name, schema]),
  ),
});

it.each(await readOperations(site))(
  '$method $path has no server error for input that its document allows',
  async (operation) => {
    const { method, path, schema } = operation;
    const undoesScene = method === 'DELETE' || path === '/auth/logout';
    const { user, good, urlOf } = undoesScene ? await setScene(site) : sharedScene;
    const queries = allowedBy(queryOf(operation), good);
    const bodies = schema ? allowedBy(schema, good) : fc.constant(undefined);

    const property = fc.asyncProperty(queries, bodies, async (query, body) => {
      expect((await user.request(method, urlOf(operation, query), body)).status).toBeLessThan(500);
    });
    await fc.assert(property, { numRuns: schema ? 15 : 4 });

    expect((await sharedScene.user.get('/me')).status).toBe(200);
  },
);
