import { useState } from 'react';
import { failureText } from '@/i18n';
import { toFailure } from '@/services/failure';

/** Tracks something that a button starts and that may fail. A form has `useSubmit` instead. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const [isRunning, setRunning] = useState(false);
  const [error, setError] = useState<string>();
  const clearError = () => setError(undefined);

  const run = (...args: Args) => {
    clearError();
    setRunning(true);
    action(...args)
      .catch((cause: unknown) => setError(failureText(toFailure(cause).code)))
      .finally(() => setRunning(false));
  };

  return { run, isRunning, error, clearError };
}
