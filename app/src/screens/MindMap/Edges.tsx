import { View } from 'react-native';
import type { Box } from '@/components/ui/drawing/boxes';
import { Path, Svg } from '@/components/ui/drawing/svg';
import type { PlacedIdea } from './layOutMap';
import { useStyles } from './MindMap.styles';

const STROKE = 2;

function curveTo({ x, y, width, side, idea }: PlacedIdea, parent: Box) {
  const from = parent.x + (side * parent.width) / 2;
  const to = x - (side * width) / 2;
  const bend = (from + to) / 2;
  return {
    ends: [from, to],
    color: idea.color,
    d: `M${from},${parent.y}C${bend},${parent.y} ${bend},${y} ${to},${y}`,
  };
}

/**
 * The edges from a node to its children, as one SVG. Android draws an SVG into a bitmap, which a
 * whole map could outgrow, and a browser's export slows with every SVG element.
 */
export function Edges({ from, to }: { from: Box; to: PlacedIdea[] }) {
  const styles = useStyles();
  if (to.length === 0) return null;

  const curves = to.map((child) => curveTo(child, from));
  const xs = curves.flatMap(({ ends }) => ends);
  const ys = [from, ...to].map(({ y }) => y);
  const left = Math.min(...xs);
  const top = Math.min(...ys) - STROKE;
  const width = Math.ceil(Math.max(...xs) - left);
  const height = Math.ceil(Math.max(...ys) + STROKE - top);
  const paths = new Map<string, string>();
  for (const { color, d } of curves) paths.set(color, (paths.get(color) ?? '') + d);

  return (
    <View aria-hidden style={[styles.edges, { left, top, width, height }]}>
      <Svg width={width} height={height} viewBox={`${left} ${top} ${width} ${height}`}>
        {[...paths].map(([color, d]) => (
          <Path key={color} d={d} fill="none" stroke={color} strokeWidth={STROKE} />
        ))}
      </Svg>
    </View>
  );
}
