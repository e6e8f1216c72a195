import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { clientOf } from './support/client.ts';
import { OPEN_ON_PURPOSE, routeFinder } from './support/routes.ts';
import { startSite } from './support/site.ts';

const { middleware, listRoutes } = routeFinder();
const { origin, visitor } = await startSite({ middleware });
const document = await visitor.read('/openapi.json');
const routes = listRoutes().map(({ name, method, path }) => ({
  name,
  operation: document.paths[path.replace(/:(\w+)/g, '{$1}')]?.[method],
}));

it.each([
  ['no token', undefined],
  ['a token of no session', 'A'.repeat(43)],
])('opens no route by accident to %s', async (_name, token) => {
  const open = [];
  for (const { name } of routes) {
    const [method, path] = name.replace(/:\w+/g, randomUUID()).split(' ');
    const { body } = await clientOf(origin, token).request(method, path);
    if (body.code !== 'unauthorized') open.push(name);
  }

  expect(routes.length).toBeGreaterThan(OPEN_ON_PURPOSE.length);
  expect(open.sort()).toEqual(OPEN_ON_PURPOSE);
});

it("documents each route's answer, and whether it needs a session", () => {
  for (const { name, operation } of routes.filter((route) => route.name !== 'GET /openapi.json')) {
    expect(Object.keys(operation.responses), name).toEqual([
      expect.stringMatching(/^20/),
      'default',
    ]);
    expect(operation.security, name).toEqual(OPEN_ON_PURPOSE.includes(name) ? [] : undefined);
  }
});

it('documents inputs from the schemas that check them', () => {
  const { schema } = document.paths['/bots'].post.requestBody.content['application/json'];

  expect(schema.required).toEqual(['name', 'subject', 'style']);
  expect(schema.properties.style.enum).toEqual(['simple', 'detailed', 'visual', 'quiz']);
  expect(schema.properties.name.description).toBe('At most 60 characters.');
  expect(document.paths['/messages'].get.parameters).toMatchObject([
    { name: 'botId', in: 'query', required: true },
    { name: 'limit', required: false },
    { name: 'cursor', required: false },
  ]);
});

it('answers an unknown route in the usual shape', async () => {
  expect(await visitor.read('/nowhere')).toMatchObject({ statusCode: 404, code: 'not_found' });
});
