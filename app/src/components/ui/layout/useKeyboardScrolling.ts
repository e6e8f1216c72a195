/** Props for a scroller that may hold no control. A phone needs none. */
export const useKeyboardScrolling = (): object | undefined => undefined;
