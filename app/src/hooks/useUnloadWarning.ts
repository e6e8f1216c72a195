/** Has a browser ask before its tab is closed or reloaded. A phone has no such moment. */
export const useUnloadWarning: (isNeeded: boolean) => void = () => undefined;
