import type * as dagreModule from '@dagrejs/dagre';
import type { DiagramEdge, DiagramGraph } from '@lorefinch/core';
import type { Point } from '@/components/ui/drawing/boxes';
import { measureNode, NOTE_TYPE, type Layout } from './geometry';
import { measureLabel } from './measureLabel';
import { AXES, loopBeside, roomForLoop, routeBetween } from './routes';

/** It is handed in, so that the web can fetch it on first use. */
export type Dagre = Pick<typeof dagreModule, 'Graph' | 'layout'>;

const UNPLACED = { x: 0, y: 0 };

/** The edges that leave the first node to have several. */
function firstFork<Edge extends DiagramEdge>(edges: Edge[]): Edge[] {
  const leaving = (id: string) => edges.filter(({ from, to }) => from === id && to !== id);
  return edges.map(({ from }) => leaving(from)).find(({ length }) => length > 1) ?? [];
}

/** Dagre writes each position into the object that it was given. */
export function layOutInLayers(
  { Graph, layout }: Dagre,
  diagram: DiagramGraph,
  textWidth: number,
): Layout {
  const isFlow = diagram.kind === 'flow';
  const axes = AXES[diagram.direction];
  const page = {
    rankdir: diagram.direction,
    nodesep: isFlow ? 12 : 8,
    // These two also set the margin inside a group, where its name stands.
    edgesep: diagram.groups.length > 0 ? 36 : 12,
    ranksep: diagram.groups.length > 0 ? 48 : 30,
    marginx: 1,
    marginy: 1,
    width: 0,
    height: 0,
  };
  const graph = new Graph({ multigraph: true, compound: true }).setGraph(page);
  // Dagre keeps ids as object keys, where one such as `constructor` would break it.
  const keyOf = (id: string) => `node ${id}`;

  const groups = diagram.groups.map(({ id, label }) => {
    const box = { ...UNPLACED, label, width: 0, height: 0 };
    graph.setNode(`group ${id}`, box);
    return box;
  });
  const links = diagram.edges.map((edge) => {
    const text = measureLabel(edge.label, NOTE_TYPE, textWidth * 0.7);
    return { ...edge, note: { ...UNPLACED, ...text, labelpos: 'c', points: [] as Point[] } };
  });
  const slots = diagram.nodes.map((node) => {
    const box = measureNode(node, textWidth);
    const slot = { ...UNPLACED, width: box.width, height: box.height };
    const loop = links.find(({ from, to }) => from === node.id && to === node.id);
    if (loop) slot[axes.breadth] += 2 * roomForLoop(loop.note, axes);
    graph.setNode(keyOf(node.id), slot);
    if (node.group !== undefined) graph.setParent(keyOf(node.id), `group ${node.group}`);
    return { box, slot };
  });
  links.forEach(({ from, to, note }, index) => {
    if (from !== to) graph.setEdge(keyOf(from), keyOf(to), note, String(index));
  });

  // A tree has no crossings to undo, and its branches should keep their order.
  layout(graph, { disableOptimalOrderHeuristic: !isFlow });

  // Of two orders that are as good, dagre may pick the mirror image of the one that was written.
  const [first = 0, second = 0] = firstFork(links).map(({ note }) => note.points[1]?.[axes.across]);
  if (first > second) {
    const places = [
      ...groups,
      ...slots.map(({ slot }) => slot),
      ...links.flatMap(({ note }) => [note, ...note.points]),
    ];
    for (const place of places) place[axes.across] = page[axes.breadth] - place[axes.across];
  }

  const nodes = slots.map(({ box, slot: { x, y } }) => ({ ...box, x, y }));
  const edges = links.flatMap((link) => {
    const [from, to] = [link.from, link.to].map((id) => nodes.find((node) => node.id === id));
    if (!from || !to) return [];
    if (from !== to)
      return { ...link, points: routeBetween(from, link.note.points.slice(1, -1), to, axes) };
    const { points, notePlace } = loopBeside(from, link.note, axes);
    return { ...link, points, note: { ...link.note, ...notePlace } };
  });
  return { width: page.width, height: page.height, nodes, edges, groups };
}
