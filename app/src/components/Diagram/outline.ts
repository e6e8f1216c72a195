import type { Diagram, DiagramGraph, DiagramTimeline } from '@lorefinch/core';

export interface OutlineItem {
  text: string;
  depth?: number;
}

const ARROWS = { none: '–', end: '→', both: '↔' };

const oneLine = (label: string) => label.replaceAll('\n', ', ');

function flowOutline({ nodes, edges, groups }: DiagramGraph): string[] {
  const names = new Map(nodes.map(({ id, label }) => [id, oneLine(label)]));
  const linked = new Set(edges.flatMap(({ from, to }) => [from, to]));
  const membersOf = (id: string) =>
    nodes.filter(({ group }) => group === id).map(({ label }) => oneLine(label));
  return [
    ...edges.map(({ from, to, arrows, label }) =>
      [names.get(from), label && `(${oneLine(label)})`, ARROWS[arrows], names.get(to)]
        .filter(Boolean)
        .join(' '),
    ),
    ...nodes
      .filter(({ id, group }) => !linked.has(id) && !group)
      .map(({ label }) => oneLine(label)),
    ...groups.map(({ id, label }) => `${oneLine(label)}: ${membersOf(id).join('; ')}`),
  ];
}

function treeOutline({ nodes, edges }: DiagramGraph): OutlineItem[] {
  const depths = new Map<string, number>();
  for (const { from, to } of edges) depths.set(to, (depths.get(from) ?? 0) + 1);
  return nodes.map(({ id, label }) => ({ text: oneLine(label), depth: depths.get(id) }));
}

const timelineOutline = ({ title, periods }: DiagramTimeline) =>
  [
    title,
    ...periods.flatMap(({ section = '', label, events }) => [
      section,
      `${label}: ${events.join('; ')}`,
    ]),
  ]
    .filter(Boolean)
    .map(oneLine);

/** All that a diagram says, in words. */
export function outlineOf(diagram: Diagram): OutlineItem[] {
  if (diagram.kind === 'tree') return treeOutline(diagram);
  const lines = diagram.kind === 'timeline' ? timelineOutline(diagram) : flowOutline(diagram);
  return lines.map((text) => ({ text }));
}
