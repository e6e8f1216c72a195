export const pressEvents = <Handler>(onPointerDown: Handler, onClick: Handler) => ({
  onPointerDown,
  onClick,
});

/** Whether the drag is on a formula, table or code that is too wide for the card. */
export function scrollsSideways({ target }: { target: Element }): boolean {
  for (let box: Element | null = target; box; box = box.parentElement) {
    if (box.scrollWidth > box.clientWidth && getComputedStyle(box).overflowX === 'auto')
      return true;
  }
  return false;
}
