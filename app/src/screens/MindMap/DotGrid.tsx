import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Defs, Pattern, Rect, Svg } from '@/components/ui/drawing/svg';
import { useTheme } from '@/theme';

const PITCH = 20;

export function DotGrid() {
  const id = useId();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} width={PITCH} height={PITCH} patternUnits="userSpaceOnUse">
            <Circle cx={PITCH / 2} cy={PITCH / 2} r={1.2} fill={colors.line} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
