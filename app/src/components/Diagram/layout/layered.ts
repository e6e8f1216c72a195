import { Graph, layout } from '@dagrejs/dagre';
import type { DiagramGraph } from '@lorefinch/core';
import { measureNode, NOTE_TYPE, type Layout } from './geometry';
import { measureLabel } from './measureLabel';

const UNPLACED = { x: 0, y: 0 };

/** Dagre writes each position into the object that it was given. */
export function layOutInLayers(diagram: DiagramGraph, textWidth: number): Layout {
  const isFlow = diagram.kind === 'flow';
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
  const nodes = diagram.nodes.map((node) => {
    const box = { ...UNPLACED, ...measureNode(node, textWidth) };
    graph.setNode(keyOf(node.id), box);
    if (node.group !== undefined) graph.setParent(keyOf(node.id), `group ${node.group}`);
    return box;
  });
  const routes = diagram.edges.map((edge, index) => {
    const note = {
      ...UNPLACED,
      ...measureLabel(edge.label, NOTE_TYPE, textWidth * 0.7),
      labelpos: 'c',
      points: [],
    };
    graph.setEdge(keyOf(edge.from), keyOf(edge.to), note, String(index));
    return { ...edge, note };
  });

  layout(graph);
  const edges = routes.map((route) => ({ ...route, points: route.note.points }));
  return { width: page.width, height: page.height, nodes, edges, groups };
}
