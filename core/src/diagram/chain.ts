import type { DiagramEdge, DiagramNode } from './model.ts';
import { readShape } from './shape.ts';
import { cleanLabel } from './text.ts';

type Mention = Pick<DiagramNode, 'id'> & Partial<DiagramNode>;
type Link = Omit<DiagramEdge, 'from' | 'to'>;

/** Nodes joined by `&`, with the link that leads to them unless it is invisible. */
interface Stage {
  nodes: Mention[];
  link?: Link;
}

const ID = /^(?:"[^"]+"|[\p{L}\p{M}\p{N}_]+(?:[-. ][\p{L}\p{M}\p{N}_]+)*)/u;
const LINK_AROUND_LABEL =
  /^(?<tail><)?(?:--|==|-\.)(?![-=.>]|[ox] )(?<label>.+?)(?<line>-{2,}|={2,}|\.+-)(?<head>>|[ox](?= ))?/;
const LINK =
  /^(?<tail><)?(?<line>-?\.+-|-+|=+|~{3,}|(?=→))(?<head>>+|→|[ox](?=[ |]))? *(?:\|(?<label>"[^"]*"|[^|]*)\|>?)?/;

function linkOf({
  tail,
  line = '',
  head,
  label = '',
}: Partial<Record<string, string>>): Link | undefined {
  if (line.startsWith('~')) return undefined;
  const arrows = tail ? 'both' : 'end';
  return { label: cleanLabel(label), arrows: head ? arrows : 'none', dashed: line.includes('.') };
}

/** Reads a statement such as `A[Ice] & B -->|heat| C`, whole or not at all. */
export function readChain(statement: string): Stage[] | undefined {
  let rest = statement;
  const skip = (length = 0) => (rest = rest.slice(length).trimStart());
  const take = (pattern: RegExp) => {
    const match = pattern.exec(rest);
    skip(match?.[0].length);
    return match;
  };

  let stage: Stage = { nodes: [] };
  const stages = [stage];
  for (let id = take(ID); id; id = take(ID)) {
    const shape = readShape(rest);
    skip(shape?.length);
    take(/^:::\w+(?:-\w+)*/);
    stage.nodes.push(
      shape?.label
        ? { id: id[0], label: shape.label, role: shape.isDecision ? 'decision' : 'step' }
        : { id: id[0] },
    );
    if (!rest || rest.startsWith('%%')) return stages;
    if (take(/^&/)) continue;

    const link = (take(LINK_AROUND_LABEL) ?? take(LINK))?.groups;
    if (!link) break;
    stage = { nodes: [], link: linkOf(link) };
    stages.push(stage);
  }
  return undefined;
}
