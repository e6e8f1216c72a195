import type { DiagramEdge, DiagramNode } from '@lorefinch/core';
import type { Box, Point } from '@/components/ui/drawing/boxes';
import { measureLabel, type MeasuredLabel } from './measureLabel';

export const TITLE_TYPE = { fontSize: 14, lineHeight: 19 };
export const NOTE_TYPE = { fontSize: 12, lineHeight: 16 };
const PADDING = { x: 9, y: 10 };
const LEAST_NODE_WIDTH = 48;

export interface Layout {
  width: number;
  height: number;
  nodes: (ReturnType<typeof measureNode> & Box)[];
  edges: (DiagramEdge & { points: Point[]; note: MeasuredLabel & Box })[];
  groups: (Box & { label: string })[];
}

export function measureNode({ id, role, label }: DiagramNode, textWidth: number) {
  const [first = '', ...others] = label.split('\n');
  const title = measureLabel(first, TITLE_TYPE, textWidth);
  const detail = measureLabel(others.join('\n'), NOTE_TYPE, Math.max(textWidth, title.width));
  return {
    id,
    role,
    title,
    detail,
    width: Math.max(LEAST_NODE_WIDTH, Math.max(title.width, detail.width) + 2 * PADDING.x),
    height: title.height + detail.height + 2 * PADDING.y,
  };
}
