import { useId } from 'react';
import { ClipPath, G, Line, Path, Rect, Svg, Text } from '@/components/ui/drawing/svg';
import { viewBoxOf, type Shape } from './typeset';

export { typeset } from './typeset';

/** Draws a typeset formula as large as its parent. Only geometry is taken from MathJax's SVG. */
export function Drawing({ svg, color }: { svg: Shape; color: string }) {
  return (
    <Svg width="100%" height="100%" viewBox={svg.attributes.viewBox} color={color}>
      <G fill="currentColor">{partsOf(svg)}</G>
    </Svg>
  );
}

const RULED = { fill: 'none', stroke: 'currentColor', strokeWidth: 60 };

const partsOf = ({ children }: Shape) =>
  children.map((child, index) => typeof child !== 'string' && <Part key={index} shape={child} />);

function Part({ shape }: { shape: Shape }) {
  const { transform, d, x, y, width, height, x1, y1, x2, y2, ...rest } = shape.attributes;
  switch (shape.tag) {
    case 'path':
      return d ? <Path d={d} transform={transform} /> : null;
    case 'rect': {
      const isFrame = rest.fill === 'none' || 'data-frame' in rest;
      const box = { x, y, width, height };
      return <Rect {...box} transform={transform} {...(isFrame && RULED)} />;
    }
    case 'line':
      return <Line {...{ x1, y1, x2, y2, transform }} {...RULED} />;
    case 'text':
      return (
        <Text
          transform={transform}
          fontFamily="serif"
          fontSize={parseFloat(rest['font-size'] ?? '900')}
        >
          {shape.children.filter((child) => typeof child === 'string').join('')}
        </Text>
      );
    case 'svg':
      return <Stretch shape={shape} />;
    default:
      return <G transform={transform}>{partsOf(shape)}</G>;
  }
}

/** The middle of a long bracket or arrow: a nested SVG in MathJax, and a clipped group here. */
function Stretch({ shape }: { shape: Shape }) {
  const id = useId();
  const box = viewBoxOf(shape);
  const { x = 0, y = 0, transform = '' } = shape.attributes;
  return (
    <G transform={`${transform} translate(${Number(x) - box.x},${Number(y) - box.y})`.trim()}>
      <ClipPath id={id}>
        <Rect {...box} />
      </ClipPath>
      <G clipPath={`url(#${id})`}>{partsOf(shape)}</G>
    </G>
  );
}
