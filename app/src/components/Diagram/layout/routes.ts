import type { Box, Point } from '@/components/ui/drawing/boxes';

/** How far an edge keeps from a node's rounded corner. */
const CORNER = 18;
const LOOP = { reach: 20, spread: 10 };

const VERTICAL = { along: 'y', across: 'x', length: 'height', breadth: 'width' } as const;
const HORIZONTAL = { along: 'x', across: 'y', length: 'width', breadth: 'height' } as const;
export const AXES = { TB: VERTICAL, BT: VERTICAL, LR: HORIZONTAL, RL: HORIZONTAL };

type Axes = typeof VERTICAL | typeof HORIZONTAL;

/** Dagre aims an edge at a node's centre. This meets its face squarely, so the arrowhead shows. */
export function routeBetween(from: Box, bends: Point[], to: Box, axes: Axes): Point[] {
  const { along, across, length, breadth } = axes;
  const portOf = (node: Box, near: Point) => {
    const reach = node[breadth] / 2 - CORNER;
    return {
      ...near,
      [along]: node[along] + (Math.sign(near[along] - node[along]) * node[length]) / 2,
      [across]: Math.min(node[across] + reach, Math.max(node[across] - reach, near[across])),
    };
  };
  return [portOf(from, bends[0] ?? to), ...bends, portOf(to, bends.at(-1) ?? from)];
}

export const roomForLoop = (note: Box, { breadth }: Axes) => LOOP.reach + note[breadth] + 4;

/** An edge from a node to itself, at its side, with the place for its note. */
export function loopBeside(node: Box, note: Box, axes: Axes) {
  const { along, across, breadth } = axes;
  const { reach, spread } = LOOP;
  const at = (out: number, shift: number): Point => ({
    x: 0,
    y: 0,
    [along]: node[along] + shift,
    [across]: node[across] + node[breadth] / 2 + out,
  });
  return {
    points: [at(0, -spread), at(reach, -spread), at(reach, spread), at(0, spread)],
    notePlace: at(roomForLoop(note, axes) - note[breadth] / 2, 0),
  };
}
