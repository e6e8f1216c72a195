import fc from 'fast-check';
import { expect, it } from 'vitest';
import { diagramLines, parseDiagram } from './index.ts';

function linksOf(source) {
  const { nodes, edges } = parseDiagram(source);
  const name = (id) => nodes.find((node) => node.id === id).label;
  return edges.map(({ from, to, label }) => `${name(from)}>${label}>${name(to)}`).join(' ');
}

it.each([
  ['A-->B-->C', 'A>>B B>>C'],
  ['A -->|melts| B; B -- re-freezes --> A;', 'A>melts>B B>re-freezes>A'],
  ['A -. maybe .-> B == so ==> C --- D -.-> E', 'A>maybe>B B>so>C C>>D D>>E'],
  ['A & B --> C:::hot\nclassDef hot fill:red;\nstyle A fill:#fff', 'A>>C B>>C'],
  ['氷 --> вода[ماء] %% melting', '氷>>ماء'],
  ['A["a]; b<br/>c #quot;d#quot;"] --> B(f(x) > 0)', 'a]; b\nc "d">>f(x) > 0'],
  ['A[(x+1)(x-2)] --> __proto__', '(x+1)(x-2)>>__proto__'],
  ['subgraph S [Leaf]\nA --> B\nend\nC --> S --> D', 'A>>B C>>A B>>D'],
])('reads the flow %j', (body, links) => {
  expect(linksOf(`graph LR\n${body}`)).toBe(links);
});

it.each([
  '(x)',
  '([x])',
  '[[x]]',
  '[(x)]',
  '((x))',
  '(((x)))',
  '>x]',
  '{x}',
  '{{x}}',
  '[/x/]',
  '[\\x/]',
  '@{ shape: cyl, label: "x" }',
])('reads the shape %s', (shape) => {
  expect(linksOf(`flowchart TD; A${shape} --> B${shape}`)).toBe('x>>x');
});

it('reads a mindmap by its indentation', () => {
  expect(linksOf('mindmap\n root((Cell))\n  Wall (plants)\n   Rigid\n  Nucleus')).toBe(
    'Cell>>Wall (plants) Wall (plants)>>Rigid Cell>>Nucleus',
  );
});

it('reads a timeline', () => {
  expect(parseDiagram('timeline\ntitle Day\nsection Early\n09:30 : Wake : Eat\n : Go')).toEqual({
    kind: 'timeline',
    title: 'Day',
    periods: [{ label: '09:30', events: ['Wake', 'Eat', 'Go'], section: 'Early' }],
  });
});

it('makes a list of what it cannot draw whole', () => {
  const source = 'graph TD\nA[Ice] -->|heat| B["Water';
  expect(parseDiagram(source)).toBeUndefined();
  expect(diagramLines(source)).toEqual(['Ice → (heat) Water']);
});

it('refuses too many nodes, edges or characters', () => {
  const many = (length) => Array.from({ length }, (_, index) => `n${index}`).join(' & ');
  expect(parseDiagram(`graph\n${many(60)}`).nodes).toHaveLength(60);
  for (const body of [many(61), `${many(11)} --> ${many(11)}`, 'a'.repeat(6_000)]) {
    expect(parseDiagram(`graph\n${body}`)).toBeUndefined();
  }
});

it('never throws, and links only nodes that exist', () => {
  const statement = fc.constantFrom('A-->B', 'S-->T', 'T & A', 'subgraph S', 'subgraph T', 'end');
  const line = fc.oneof({ arbitrary: statement, weight: 9 }, { arbitrary: fc.string(), weight: 1 });
  fc.assert(
    fc.property(fc.constantFrom('graph', 'mindmap', 'timeline'), fc.array(line), (kind, lines) => {
      const { nodes = [], edges = [] } = parseDiagram([kind, ...lines].join('\n')) ?? {};
      expect(nodes.map(({ id }) => id)).toEqual(
        expect.arrayContaining(edges.flatMap(({ from, to }) => [from, to])),
      );
    }),
  );
});

it('keeps a quoted label whatever punctuation it holds', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-z水()[\]{};|>=%-]+$/), (label) => {
      expect(linksOf(`graph\nA["${label}"] -->|"${label}"| B`)).toBe(`${label}>${label}>B`);
    }),
  );
});
