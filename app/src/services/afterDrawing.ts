import { AppState } from 'react-native';

/** Runs `work` once the next frame is on screen. A hidden tab draws none, so there it runs soon. */
export function afterDrawing(work: () => void): void {
  if (AppState.currentState === 'background') setTimeout(work);
  else requestAnimationFrame(() => setTimeout(work));
}
