import type { DiagramEdge, DiagramGraph, DiagramNode } from '@lorefinch/core';
import type { Point } from '@/components/ui/drawing/boxes';
import { measureNode, NOTE_TYPE, type Layout } from './geometry';
import { measureLabel } from './measureLabel';

const GAP = 36;

type Cycle = { node: DiagramNode; edge: DiagramEdge }[];

/** Each node with the edge that leaves it, in order, if the whole graph is one loop. */
export function cycleOf({ nodes, edges, groups }: DiagramGraph): Cycle | undefined {
  if (nodes.length < 3 || edges.length !== nodes.length || groups.length > 0) return undefined;
  const cycle: Cycle = [];
  let id = nodes[0]?.id;
  do {
    const node = nodes.find((each) => each.id === id);
    const edge = edges.find(({ from }) => from === id);
    if (!node || !edge) return undefined;
    cycle.push({ node, edge });
    id = edge.to;
  } while (id !== nodes[0]?.id && cycle.length <= nodes.length);
  return cycle.length === nodes.length ? cycle : undefined;
}

/** Runs clockwise from the top round a track that is two nodes wide, so any cycle fits a phone. */
export function layOutAsRing(cycle: Cycle, textWidth: number): Layout {
  const boxes = cycle.map(({ node }) => measureNode(node, textWidth));
  const links = cycle.map(({ edge }) => ({
    edge,
    note: measureLabel(edge.label, NOTE_TYPE, textWidth),
  }));
  const width = Math.max(...boxes.map((box) => box.width), ...links.map(({ note }) => note.width));
  const height = Math.max(...boxes.map((box) => box.height));
  const rowGap = GAP + Math.max(...links.map(({ note }) => note.height));
  const middle = width + GAP / 2;
  const count = cycle.length;

  function centreOf(index: number): Point {
    const row = Math.min(index, count - index);
    const side = row === 0 ? 0 : Math.sign(count - 2 * index);
    return { x: middle + (side * (width + GAP)) / 2, y: height / 2 + row * (height + rowGap) };
  }

  /** The track meets the top and bottom nodes at a side, and the others from above or below. */
  const portOf = (node: Point, other: Point): Point =>
    node.x === middle
      ? { x: node.x + (Math.sign(other.x - node.x) * width) / 2, y: node.y }
      : { x: node.x, y: node.y + (other.y < node.y ? -height : height) / 2 };

  const edges = links.map(({ edge, note }, index) => {
    const [from, to] = [centreOf(index), centreOf(index + 1)];
    const [start, end] = [portOf(from, to), portOf(to, from)];
    const route = (bends: Point[], notePlace: Point) => ({
      ...edge,
      points: [start, ...bends, end],
      note: { ...note, ...notePlace },
    });
    if (from.y === to.y) {
      const y = start.y + GAP;
      return route(
        [
          { x: from.x, y },
          { x: to.x, y },
        ],
        { x: middle, y },
      );
    }
    const x = from.x === middle ? to.x : from.x;
    const corners = [from, to]
      .filter((node) => node.x === middle)
      .map(({ y }) => ({ x: x + (Math.sign(x - middle) * GAP) / 3, y }));
    return route(corners, { x, y: (from.y + to.y) / 2 });
  });

  const nodes = boxes.map((box, index) => ({ ...box, ...centreOf(index), width, height }));
  const feet = [...nodes, ...edges.map(({ note }) => note)].map((box) => box.y + box.height / 2);
  return { width: 2 * middle, height: Math.max(...feet) + 1, nodes, edges, groups: [] };
}
