import { useState } from 'react';
import { errorText } from '@/i18n/errorText';

/** Tracks something that a button starts and that may fail. A form has `useSubmit` instead. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const [isRunning, setRunning] = useState(false);
  const [error, setError] = useState<string>();
  const clearError = () => setError(undefined);

  const run = (...args: Args) => {
    clearError();
    setRunning(true);
    action(...args)
      .catch((cause: unknown) => setError(errorText(cause)))
      .finally(() => setRunning(false));
  };

  return { run, isRunning, error, clearError };
}
