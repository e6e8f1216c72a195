import type { DiagramGraph } from './model.ts';
import { readShape } from './shape.ts';
import { cleanLabel } from './text.ts';

/** In `root((Cells))` the brackets are a shape, but in `Water (solvent)` they are text. */
function labelOf(text: string): string {
  const afterId = text.replace(/^[\p{L}\p{N}_-]*/u, '');
  const shape = readShape(afterId);
  return shape?.length === afterId.length ? shape.label : cleanLabel(text);
}

export function parseMindmap(lines: string[]): DiagramGraph {
  const tree: DiagramGraph = { kind: 'tree', direction: 'LR', nodes: [], edges: [], groups: [] };
  let ancestors: { id: string; indent: number }[] = [];
  for (const [index, line] of lines.entries()) {
    const id = String(index);
    const indent = line.search(/\S/);
    ancestors = ancestors.filter((ancestor, depth) => depth === 0 || ancestor.indent < indent);
    const parent = ancestors.at(-1);
    tree.nodes.push({
      id,
      label: labelOf(line.trim().replace(/^[-*] /, '')),
      role: parent ? 'step' : 'root',
    });
    if (parent)
      tree.edges.push({ from: parent.id, to: id, label: '', arrows: 'none', dashed: false });
    ancestors.push({ id, indent });
  }
  return tree;
}
