import { useRef } from 'react';
import { Platform } from 'react-native';

/**
 * iOS neither opens nor closes a dialog while another is still leaving. So there, `run` holds what
 * follows the closing of a dialog until that dialog calls `onDismiss`.
 */
export function useAfterDismissal() {
  const waiting = useRef<() => void>(undefined);

  return {
    run: (action: () => void, waitsOnWeb = false) => {
      if (Platform.select({ ios: true, web: waitsOnWeb })) waiting.current = action;
      else action();
    },
    onDismiss: () => {
      waiting.current?.();
      waiting.current = undefined;
    },
  };
}
