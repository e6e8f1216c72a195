import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ideasIn, toIdea } from './ideas';
import { layOutMap } from './layOutMap';
import { pictureScale } from './pictureScale';

const tree = (levels) =>
  fc.record({
    label: fc.constant('Idea'),
    children: levels > 0 ? fc.array(tree(levels - 1), { maxLength: 5 }) : fc.constant([]),
  });
const sizeUpTo = (max) =>
  fc.record({ width: fc.integer({ min: 1, max }), height: fc.integer({ min: 1, max }) });
const overlap = (a, b) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;
const isWithin = (centre, length, room) =>
  Math.abs(centre - room / 2) <= (room - length) / 2 + 1e-6;

it('gives every idea a node that holds its label, inside the map and clear of the others', () => {
  fc.assert(
    fc.property(tree(3), fc.array(sizeUpTo(300), { minLength: 1 }), (map, someSizes) => {
      const ideas = ideasIn(toIdea(map));
      const sizes = new Map(
        ideas.map(({ id }, index) => [id, someSizes[index % someSizes.length]]),
      );
      const { nodes, width, height } = layOutMap(ideas[0], sizes);
      const isSound = (node) =>
        node.width > sizes.get(node.idea.id).width &&
        node.height > sizes.get(node.idea.id).height &&
        isWithin(node.x, node.width, width) &&
        isWithin(node.y, node.height, height) &&
        nodes.every((other) => other === node || !overlap(node, other));
      expect(nodes.filter(isSound).map(({ idea }) => idea.id)).toEqual([...sizes.keys()]);
    }),
  );
});

it('bounds the exported picture, however large the map', () => {
  fc.assert(
    fc.property(sizeUpTo(100_000), ({ width, height }) => {
      const scale = pictureScale({ width, height });
      expect(Math.floor(width * height * scale ** 2)).toBeLessThanOrEqual(16_000_000);
      expect(Math.floor(Math.max(width, height) * scale)).toBeLessThanOrEqual(8_000);
    }),
  );
});
