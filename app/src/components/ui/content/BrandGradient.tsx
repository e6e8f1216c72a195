import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/theme';

/** Fills its parent, behind the children that follow it. */
export function BrandGradient({ borderRadius }: { borderRadius: number }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      start={[0, 0]}
      end={[1, 1]}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
