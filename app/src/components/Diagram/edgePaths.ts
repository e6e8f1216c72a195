import type { Point } from '@/components/ui/drawing/boxes';

const BARB = { length: 7, angle: 0.65 };

const at = ({ x, y }: Point) => `${x},${y}`;

/** A line from the first point to the last, which curves past those between. */
export function curveThrough(points: Point[]): string {
  return points
    .map((point, index) => {
      const next = points[index + 1];
      if (index === 0) return `M${at(point)}`;
      if (!next) return `L${at(point)}`;
      return `Q${at(point)} ${at({ x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 })}`;
    })
    .join('');
}

export function arrowhead(points: Point[]): string {
  const [before, tip] = points.slice(-2);
  if (!before || !tip) return '';
  const back = Math.atan2(before.y - tip.y, before.x - tip.x);
  const barb = (angle: number) =>
    at({ x: tip.x + BARB.length * Math.cos(angle), y: tip.y + BARB.length * Math.sin(angle) });
  return `M${barb(back - BARB.angle)}L${at(tip)}L${barb(back + BARB.angle)}`;
}
