import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from './RichText.styles';

interface SidewaysProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** Fills the line, and scrolls what is wider than it. */
export function Sideways({ children, contentStyle }: SidewaysProps) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      tabIndex={0}
      style={styles.sideways}
      contentContainerStyle={[styles.grow, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}
