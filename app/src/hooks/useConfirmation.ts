import { useState } from 'react';
import { useAction } from './useAction';

/** An action that runs once the user has confirmed it. Spread `dialog` onto a `ConfirmDialog`. */
export function useConfirmation(action: () => Promise<unknown>) {
  const [visible, setVisible] = useState(false);
  const close = () => setVisible(false);
  const { run, isRunning, error, clearError } = useAction(() => action().then(close));

  return {
    ask: () => {
      clearError();
      setVisible(true);
    },
    dialog: { visible, loading: isRunning, error, onConfirm: run, onCancel: close },
  };
}
