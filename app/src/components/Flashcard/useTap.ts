import { useState } from 'react';
import { pressEvents } from './cardInput';

const TAP_SLOP = 10;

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
