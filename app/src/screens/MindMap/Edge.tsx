import { View } from 'react-native';
import { frameOf } from '@/components/Diagram/layout/geometry';
import { Path, Svg } from '@/components/Diagram/svg';
import type { PlacedIdea } from './layOutMap';
import { useStyles } from './MindMap.styles';

const STROKE = 2;

/** Each edge is its own SVG: Android draws one into a bitmap, which a whole map could outgrow. */
export function Edge({ node }: { node: PlacedIdea }) {
  const styles = useStyles();
  const { parent, side, idea } = node;
  if (!parent) return null;

  const from = parent.x + (side * parent.width) / 2;
  const to = node.x - (side * node.width) / 2;
  const middle = (from + to) / 2;
  const frame = frameOf({
    x: middle,
    y: (parent.y + node.y) / 2,
    width: Math.abs(to - from),
    height: Math.ceil(Math.abs(node.y - parent.y)) + 2 * STROKE,
  });
  const { left, top, width, height } = frame;
  return (
    <View aria-hidden style={[styles.edge, frame]}>
      <Svg width={width} height={height} viewBox={`${left} ${top} ${width} ${height}`}>
        <Path
          d={`M${from},${parent.y}C${middle},${parent.y} ${middle},${node.y} ${to},${node.y}`}
          fill="none"
          stroke={idea.color}
          strokeWidth={STROKE}
        />
      </Svg>
    </View>
  );
}
