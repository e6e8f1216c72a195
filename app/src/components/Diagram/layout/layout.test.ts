import * as dagre from '@dagrejs/dagre';
import { parseDiagram } from '@lorefinch/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { TITLE_TYPE } from './geometry';
import { layOut } from './layOut';
import { measureLabel } from './measureLabel';

const PHONE = 296;
const distinct = (nodes, axis) => new Set(nodes.map((node) => node[axis])).size;

it('turns a sideways flow top-down only where it would not fit', () => {
  const flow = parseDiagram('graph LR\nProphase --> Metaphase --> Anaphase --> Telophase');

  expect(distinct(layOut(dagre, flow, 700).nodes, 'y')).toBe(1);
  expect(distinct(layOut(dagre, flow, PHONE).nodes, 'x')).toBe(1);
});

it('sets a cycle out clockwise', () => {
  const [top, right, bottom, left] = layOut(
    dagre,
    parseDiagram('graph\nA-->B-->C-->D-->A'),
    PHONE,
  ).nodes;

  expect([top.x, right.y]).toEqual([bottom.x, left.y]);
  expect(left.x).toBeLessThan(right.x);
  expect(top.y).toBeLessThan(bottom.y);
});

it.each(['mindmap\nRoot\n A\n  A1\n B\n  B1\n C\n  C1', 'graph LR\nRoot --> A & B & C --> End'])(
  'keeps branches in their written order in %j',
  (source) => {
    const { nodes } = layOut(dagre, parseDiagram(source), 700);
    const names = nodes.sort((a, b) => a.y - b.y).map(({ title }) => title.lines[0]);

    expect(names.filter((name) => name.length === 1)).toEqual(['A', 'B', 'C']);
  },
);

it('lets no two nodes overlap', () => {
  const id = fc.constantFrom('A', 'B', 'C', 'constructor', '水');
  const links = fc.uniqueArray(
    fc.tuple(id, id).map((ends) => ends.join('-->')),
    { minLength: 1 },
  );
  const overlap = (a, b) =>
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 &&
    Math.abs(a.y - b.y) < (a.height + b.height) / 2;
  fc.assert(
    fc.property(links, (lines) => {
      const { nodes } = layOut(dagre, parseDiagram(['graph', ...lines].join('\n')), PHONE);
      for (const node of nodes)
        expect(nodes.filter((other) => overlap(node, other))).toEqual([node]);
    }),
  );
});

it('wraps any text to a bounded width and loses none of it', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ size: 'medium' }), fc.string({ unit: 'grapheme', size: 'medium' })),
      (text) => {
        const { lines, width } = measureLabel(text, TITLE_TYPE, 100);
        expect(width).toBeLessThanOrEqual(150);
        expect(lines.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      },
    ),
  );
});
