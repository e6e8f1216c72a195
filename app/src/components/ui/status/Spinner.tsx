import { ActivityIndicator } from 'react-native';
import { toneColor, useTheme, type Tone } from '@/theme';

interface SpinnerProps {
  /** What is awaited. Without it, screen readers skip the spinner. */
  label?: string;
  tone?: Tone;
}

export function Spinner({ label, tone = 'brand' }: SpinnerProps) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={label}
      aria-hidden={label === undefined}
      color={toneColor(colors, tone)}
    />
  );
}
