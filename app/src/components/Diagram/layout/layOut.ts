import type { DiagramGraph } from '@lorefinch/core';
import type { Layout } from './geometry';
import { layOutInLayers, type Dagre } from './layered';
import { cycleOf, layOutAsRing } from './ring';

const TEXT_WIDTHS = [190, 112, 76];
/** A drawing can shrink this far and still be read with ease. */
const READABLE_SCALE = 0.92;

/** Wraps labels tighter, and then turns a sideways flow top-down, until the drawing fits. */
export function layOut(dagre: Dagre, diagram: DiagramGraph, room: number): Layout {
  const cycle = cycleOf(diagram);
  const canTurn = diagram.kind === 'flow' && ['LR', 'RL'].includes(diagram.direction);
  const tried: Layout[] = [];
  for (const direction of canTurn ? [diagram.direction, 'TB' as const] : [diagram.direction]) {
    for (const textWidth of TEXT_WIDTHS) {
      const layout = cycle
        ? layOutAsRing(cycle, textWidth)
        : layOutInLayers(dagre, { ...diagram, direction }, textWidth);
      if (layout.width * READABLE_SCALE <= room) return layout;
      tried.push(layout);
    }
  }
  return tried.reduce((best, layout) => (layout.width < best.width ? layout : best));
}
