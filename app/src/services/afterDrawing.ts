/** Runs `work` once the next frame is on screen. */
export function afterDrawing(work: () => void): void {
  requestAnimationFrame(() => setTimeout(work));
}
