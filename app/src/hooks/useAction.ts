import { useState } from 'react';
import { failureText } from '@/i18n';
import { toFailure } from '@/services/failure';

/** Tracks something that a button starts and that may fail. A form has `useSubmit` instead. */
export function useAction(action: () => Promise<unknown>) {
  const [isRunning, setRunning] = useState(false);
  const [error, setError] = useState<string>();
  const clearError = () => setError(undefined);

  const run = () => {
    clearError();
    setRunning(true);
    action()
      .catch((cause: unknown) => setError(failureText(toFailure(cause).code)))
      .finally(() => setRunning(false));
  };

  return { run, isRunning, error, clearError };
}
