import { useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const DOUBLE_TAP_MS = 400;

/** Shields controls that appear under a finger from the second half of a double tap. */
export function TapGuard({ children, ...props }: ViewProps) {
  const [isShielded, setShielded] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setShielded(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View {...props}>
      {children}
      {isShielded && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
