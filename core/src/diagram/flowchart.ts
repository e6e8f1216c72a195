import { readChain } from './chain.ts';
import { DIAGRAM_LIMITS, type DiagramEdge, type DiagramGraph, type DiagramNode } from './model.ts';
import { cleanLabel, isStyling } from './text.ts';

/** Runs up to a semicolon that is in no label. */
const STATEMENT = /(?:\|"[^"]*"\||"[^"]*"|\[[^"[\]]*\]|\([^"()]*\)|\{[^"{}]*\}|\|[^"|]*\||[^;])+/g;

interface Subgraph {
  id: string;
  label: string;
  /** Those of the subgraphs inside it too. */
  members: Set<string>;
}

const statementsOf = (lines: string[]) =>
  lines
    .flatMap((line) => line.match(STATEMENT) ?? [])
    .map((statement) => statement.trim())
    .filter((statement) => statement && !statement.startsWith('%%') && !isStyling(statement));

function readSubgraph(heading: string): Subgraph {
  const named = readChain(heading)?.[0]?.nodes[0];
  return {
    id: named?.label ? named.id : heading,
    label: named?.label ?? cleanLabel(heading),
    members: new Set(),
  };
}

/** A link to a subgraph reaches its first node, and a link from one leaves its last. */
function resolveSubgraphs(mentioned: DiagramNode[], edges: DiagramEdge[], subgraphs: Subgraph[]) {
  const find = (id: string) => subgraphs.find((subgraph) => subgraph.id === id);
  const inside = (id: string) => [...(find(id)?.members ?? [])].filter((member) => !find(member));
  const nodes = mentioned.filter(({ id }) => inside(id).length === 0);
  return {
    nodes,
    edges: edges.map((edge) => ({
      ...edge,
      from: inside(edge.from).at(-1) ?? edge.from,
      to: inside(edge.to)[0] ?? edge.to,
    })),
    groups: subgraphs
      .filter(({ id }) => nodes.some(({ group }) => group === id))
      .map(({ id, label }) => ({ id, label })),
  };
}

export function parseFlowchart(
  lines: string[],
  direction: DiagramGraph['direction'],
): DiagramGraph | undefined {
  const nodes = new Map<string, DiagramNode>();
  const edges: DiagramEdge[] = [];
  const subgraphs: Subgraph[] = [];
  const open: Subgraph[] = [];

  function addChain(statement: string): boolean {
    const stages = readChain(statement);
    let sources: string[] = [];
    for (const { nodes: mentions, link } of stages ?? []) {
      for (const mention of mentions) {
        const { id } = mention;
        const known = nodes.get(id);
        const group = known?.group ?? open.at(-1)?.id;
        nodes.set(id, { label: cleanLabel(id), role: 'step', ...known, ...mention, group });
        open.forEach(({ members }) => members.add(id));
        if (link) edges.push(...sources.map((from) => ({ ...link, from, to: id })));
        if (edges.length > DIAGRAM_LIMITS.edges) return false;
      }
      sources = mentions.map(({ id }) => id);
    }
    return stages !== undefined;
  }

  for (const statement of statementsOf(lines)) {
    const heading = /^subgraph\b *(.*)/.exec(statement)?.[1];
    if (heading !== undefined) {
      const subgraph = readSubgraph(heading);
      subgraphs.push(subgraph);
      open.push(subgraph);
    } else if (statement === 'end') {
      open.pop();
    } else if (!addChain(statement)) {
      // A drawing with a step left out would teach something false.
      return undefined;
    }
  }
  return { kind: 'flow', direction, ...resolveSubgraphs([...nodes.values()], edges, subgraphs) };
}
