import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { followBrowserInput } from './browserInput';
import type { GestureSurfaceProps } from './GestureSurface';

const STYLE = {
  display: 'flex',
  flex: 1,
  minHeight: 0,
  cursor: 'grab',
  touchAction: 'none',
  userSelect: 'none',
  outlineOffset: -2,
} as const;

/**
 * Uses the browser's own events. Gesture Handler brings Reanimated with it, and Metro moves a
 * library that two lazy chunks share into the first load.
 */
export function GestureSurface({ camera, children }: GestureSurfaceProps) {
  const { t } = useTranslation();
  const surface = useRef<HTMLDivElement>(null);

  useEffect(
    () => (surface.current ? followBrowserInput(surface.current, camera) : undefined),
    [camera],
  );

  return (
    <div ref={surface} role="group" aria-label={t('diagram.keys')} tabIndex={0} style={STYLE}>
      {children}
    </div>
  );
}
