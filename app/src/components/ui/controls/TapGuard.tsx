import { StyleSheet, View, type ViewProps } from 'react-native';
import { useHasLasted } from '@/hooks/useHasLasted';
import { makeStyles } from '@/theme';

export const DOUBLE_TAP_MS = 400;

/** Shields controls that appear under a finger from the second half of a double tap. */
export function TapGuard({ style, children, ...props }: ViewProps) {
  const styles = useStyles();
  const isShielded = !useHasLasted(true, DOUBLE_TAP_MS);

  return (
    <View {...props} style={[styles.controls, style]}>
      {children}
      {isShielded && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({ controls: { gap: space.sm } }));
