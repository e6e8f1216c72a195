import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { Shortcuts } from './useShortcuts';

const FIELDS = 'input, textarea, select';
const CONTROLS = 'button, a[href], [role=button], [role=radio], [role=tab]';
const PRESS_KEYS = ['Enter', ' '];

function isTaken({ key, target, altKey, ctrlKey, metaKey }: KeyboardEvent): boolean {
  if (altKey || ctrlKey || metaKey || document.querySelector('[aria-modal=true]')) return true;
  if (!(target instanceof Element)) return false;
  return target.matches(FIELDS) || (PRESS_KEYS.includes(key) && target.matches(CONTROLS));
}

/** Listens while the screen is in front, to keys that no dialog, field or control is using. */
export function useShortcuts(shortcuts: Shortcuts): void {
  const isFocused = useIsFocused();
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const handler = shortcuts[event.key.length === 1 ? event.key.toLowerCase() : event.key];
    if (!handler || isTaken(event)) return;
    event.preventDefault();
    if (!event.repeat) handler();
  });

  useEffect(() => {
    if (!isFocused) return;
    const listener = (event: KeyboardEvent) => onKeyDown(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, [isFocused]);
}
