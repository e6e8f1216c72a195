import { useRef } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';

/** The props that give a Pressable a long press which may open a dialog. */
export function useLongPress(onLongPress: PressableProps['onLongPress']) {
  const wasHeld = useRef(false);

  const hold = (event: GestureResponderEvent) => {
    wasHeld.current = true;
    onLongPress?.(event);
  };

  return {
    onLongPress: onLongPress && hold,
    onTouchStart: () => (wasHeld.current = false),
    // A browser would follow the lifted finger with a click on whatever the long press has opened.
    onTouchEnd: (event: GestureResponderEvent) => {
      if (wasHeld.current) event.preventDefault();
    },
  };
}
