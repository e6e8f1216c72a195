import type { RefAttributes } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import {
  KeyboardAvoidingView as AvoidingView,
  KeyboardAwareScrollView as AwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export { KeyboardProvider } from 'react-native-keyboard-controller';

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
export function KeyboardAvoidingView(props: ViewProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <AvoidingView behavior="padding" automaticOffset keyboardVerticalOffset={-bottom} {...props} />
  );
}
