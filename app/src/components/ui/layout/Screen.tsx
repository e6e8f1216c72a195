import type { ComponentRef, ReactNode, Ref } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '@/hooks/useBottomInset';
import { makeStyles, space } from '@/theme';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import { useKeyboardScrolling } from './useKeyboardScrolling';

export type ScreenScroller = ComponentRef<typeof KeyboardAwareScrollView>;

interface ScreenProps {
  /** Stays at the top. */
  header?: ReactNode;
  /** Stays at the foot, above the keyboard and inside the gutters. */
  footer?: ReactNode;
  /** False for a screen with a list of its own, which then gets the column with no padding. */
  scroll?: boolean;
  /** A slimmer column, for a short form. */
  narrow?: boolean;
  /** Another page starts at its top. */
  page?: number;
  scrollRef?: Ref<ScreenScroller>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  scroll = true,
  narrow,
  page,
  scrollRef,
  contentStyle,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const keyboardScrolling = useKeyboardScrolling();
  const foot = { paddingBottom: useBottomInset() + space.lg };
  const column = [styles.column, narrow && styles.narrow];

  return (
    <KeyboardAvoidingView
      // The scroller makes its own room for the keyboard, so shrinking it would make that twice.
      enabled={!scroll}
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={column}>{header}</View>
      {scroll ? (
        <KeyboardAwareScrollView
          key={page}
          {...keyboardScrolling}
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scroller}
        >
          <View style={[column, styles.content, !footer && foot, contentStyle]}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={[column, styles.fill, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView enabled={scroll} style={[column, styles.footer, foot]}>
          {footer}
        </KeyboardStickyView>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors, column, size }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column,
  narrow: { maxWidth: size.narrowColumn },
  fill: { flex: 1 },
  scroller: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    backgroundColor: colors.background,
  },
}));
