import { useEffect } from 'react';
import { preloadSheet } from '@/components/Sheet/Sheet';
import { preloadChat } from './ChatRoute';

/** Loads the other screens' code, from the frame that draws Home, so that Home never waits for it. */
export function usePreloading() {
  useEffect(() => {
    const frame = requestAnimationFrame(() => void preloadChat().then(preloadSheet));
    return () => cancelAnimationFrame(frame);
  }, []);
}
