import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useAppNavigation } from './useAppNavigation';
import { useUnloadWarning } from './useUnloadWarning';

/** Holds up every way of leaving a screen with unsaved changes, so that the user can be asked. */
export function useLeaveGuard(hasChanges: boolean) {
  const navigation = useAppNavigation();
  const [held, setHeld] = useState<{ leave: () => void }>();
  const isReleased = useRef(false);

  useUnloadWarning(hasChanges);
  usePreventRemove(hasChanges, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (isReleased.current) leave();
    else setHeld({ leave });
  });

  return {
    isAsking: held !== undefined,
    /** Guards a way out that is no navigation, such as a form's Cancel. */
    askBefore: (leave: () => void) => (hasChanges ? setHeld({ leave }) : leave()),
    stay: () => setHeld(undefined),
    leave: () => {
      setHeld(undefined);
      held?.leave();
    },
    /** Lets the screen go unasked, once its changes are saved. */
    release: () => {
      isReleased.current = true;
    },
  };
}
