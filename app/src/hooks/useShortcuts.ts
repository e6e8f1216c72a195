/** Handlers by `KeyboardEvent.key`, with letters in lower case: `a`, `1`, `Enter`, `ArrowLeft`. */
export type Shortcuts = Record<string, (() => void) | undefined>;

/** A phone has no keys to listen to. */
export const useShortcuts: (shortcuts: Shortcuts) => void = () => undefined;
