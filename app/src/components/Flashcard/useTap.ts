import { useState } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { pressEvents } from './cardInput';

const TAP_SLOP = 10;

/** Props for a button inside, whose touch would otherwise count as a tap too. */
export const keepsItsTouch = {
  onTouchEndCapture: (event: GestureResponderEvent) => event.stopPropagation(),
};

/** Props that notice a tap. A Pressable would claim the touch, and stop what scrolls inside it. */
export function useTap(onTap: () => void) {
  const [start, setStart] = useState({ x: 0, y: 0 });
  return pressEvents(
    ({ nativeEvent: { pageX, pageY } }) => setStart({ x: pageX, y: pageY }),
    ({ nativeEvent: { pageX, pageY } }) => {
      if (Math.hypot(pageX - start.x, pageY - start.y) < TAP_SLOP) onTap();
    },
  );
}
