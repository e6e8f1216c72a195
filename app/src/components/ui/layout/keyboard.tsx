import type { RefAttributes } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import {
  KeyboardAvoidingView as AvoidingView,
  KeyboardAwareScrollView as AwareScrollView,
  KeyboardStickyView as StickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export { KeyboardProvider } from 'react-native-keyboard-controller';

type KeyboardViewProps = ViewProps & { enabled?: boolean };

// Room under the caret for the field's error and for a pinned footer.
const CARET_CLEARANCE = 120;

/** Keeps the focused field in view above the keyboard. */
export function KeyboardAwareScrollView(
  props: ScrollViewProps & RefAttributes<KeyboardAwareScrollViewRef>,
) {
  return <AwareScrollView bottomOffset={CARET_CLEARANCE} {...props} />;
}

/**
 * Shrinks its content to the room above the keyboard. The content is taken to end with the home
 * bar's inset, which the keyboard may cover.
 */
export function KeyboardAvoidingView(props: KeyboardViewProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <AvoidingView behavior="padding" automaticOffset keyboardVerticalOffset={-bottom} {...props} />
  );
}

/** Rides on the keyboard from the screen's foot. Its content, too, ends with the home bar's inset. */
export function KeyboardStickyView(props: KeyboardViewProps) {
  const { bottom } = useSafeAreaInsets();
  return <StickyView offset={{ opened: bottom }} {...props} />;
}
