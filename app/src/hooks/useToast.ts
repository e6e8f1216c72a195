import { createContext, use, useCallback, type Dispatch, type SetStateAction } from 'react';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const ToastContext = createContext<Dispatch<SetStateAction<Toast | undefined>> | null>(null);

function useSetToast() {
  const setToast = use(ToastContext);
  if (!setToast) throw new Error('A toast needs a ToastProvider above it');
  return setToast;
}

/** Gives the function that shows a toast. A new toast replaces the one on screen. */
export const useToast: () => (toast: Toast) => void = useSetToast;

/** Gives the function that takes a message away once it is no longer true. */
export function useWithdrawToast() {
  const setToast = useSetToast();
  return useCallback(
    (message: string) => setToast((shown) => (shown?.message === message ? undefined : shown)),
    [setToast],
  );
}
