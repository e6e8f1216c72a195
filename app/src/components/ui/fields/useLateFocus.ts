import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

/**
 * Gives the ref of an input that takes the focus a frame after it appears. By then a dialog around
 * it has noted where the focus came from, and has given it to its own first button.
 */
export function useLateFocus(takesFocus: boolean | undefined) {
  const input = useRef<TextInput>(null);

  useEffect(() => {
    if (!takesFocus) return;
    const frame = requestAnimationFrame(() => input.current?.focus());
    return () => cancelAnimationFrame(frame);
  }, [takesFocus]);

  return input;
}
