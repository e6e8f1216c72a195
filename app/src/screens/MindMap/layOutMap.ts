import { flextree } from 'd3-flextree';
import type { Box, Size } from '@/components/ui/drawing/boxes';
import { ideasIn, type Idea } from './ideas';

const PADDING = { x: 10, y: 8 };
const LEAST = { width: 64, height: 44 };
const GAP = { level: 32, sibling: 10, cousin: 28 };
/** A larger map spreads to both sides of its root, or it would be too tall to read when fitted. */
const MOST_IDEAS_ON_ONE_SIDE = 30;

export interface PlacedIdea extends Box {
  idea: Idea;
  /** 1 to the right of the root, and -1 to its left. */
  side: number;
  isFolded: boolean;
}

export interface MapLayout extends Size {
  /** In reading order. */
  nodes: PlacedIdea[];
}

interface SizedIdea extends Size {
  idea: Idea;
  children: SizedIdea[];
}

function placeSide(root: SizedIdea, side: number): PlacedIdea[] {
  const layout = flextree<SizedIdea>({
    // The library's trees grow downwards, so its axes are swapped here.
    nodeSize: ({ data }) => [data.height, data.width + GAP.level],
    spacing: (a, b) => (a.parent === b.parent ? GAP.sibling : GAP.cousin),
  });
  const tree = layout(layout.hierarchy(root));

  function place({ data, x, y, children }: typeof tree): PlacedIdea[] {
    const { idea, width, height } = data;
    const box = { x: side * (y + (width - root.width) / 2), y: x, width, height };
    return [
      { ...box, idea, side, isFolded: idea.children.length > 0 && !children },
      ...(children ?? []).flatMap(place),
    ];
  }
  return place(tree);
}

/** A tidy tree around labels of the given sizes. */
export function layOutMap(
  root: Idea,
  labelSizes: ReadonlyMap<string, Size>,
  foldedIds: readonly string[] = [],
): MapLayout {
  const widthOf = ({ id }: Idea) => (labelSizes.get(id)?.width ?? 0) + 2 * PADDING.x;
  const heightOf = ({ id }: Idea) => (labelSizes.get(id)?.height ?? 0) + 2 * PADDING.y;
  const sized = (idea: Idea, siblings: Idea[]): SizedIdea => ({
    idea,
    width: Math.max(LEAST.width, ...siblings.map(widthOf)),
    height: Math.max(LEAST.height, heightOf(idea)),
    children: foldedIds.includes(idea.id)
      ? []
      : idea.children.map((child) => sized(child, idea.children)),
  });

  const { children, ...centre } = sized(root, [root]);
  const sides = ideasIn(root).length > MOST_IDEAS_ON_ONE_SIDE ? 2 : 1;
  const onRight = Math.ceil(children.length / sides);
  const nodes = [
    ...placeSide({ ...centre, children: children.slice(0, onRight) }, 1),
    ...placeSide({ ...centre, children: children.slice(onRight) }, -1).slice(1),
  ];

  const left = Math.min(...nodes.map(({ x, width }) => x - width / 2));
  const top = Math.min(...nodes.map(({ y, height }) => y - height / 2));
  return {
    width: Math.max(...nodes.map(({ x, width }) => x + width / 2)) - left,
    height: Math.max(...nodes.map(({ y, height }) => y + height / 2)) - top,
    nodes: nodes.map((node) => ({ ...node, x: node.x - left, y: node.y - top })),
  };
}
