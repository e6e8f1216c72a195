export { Circle, ClipPath, Defs, G, Line, Path, Pattern, Rect, Svg, Text } from 'react-native-svg';
