import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useAppNavigation } from './useAppNavigation';
import { useUnloadWarning } from './useUnloadWarning';

/** Holds up every way of leaving a screen with unsaved changes, so that the user can be asked. */
export function useLeaveGuard(hasChanges: boolean) {
  const navigation = useAppNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction>();
  const isReleased = useRef(false);

  useUnloadWarning(hasChanges);
  usePreventRemove(hasChanges, ({ data }) => {
    if (isReleased.current) navigation.dispatch(data.action);
    else setHeldAction(data.action);
  });

  return {
    isAsking: heldAction !== undefined,
    stay: () => setHeldAction(undefined),
    leave: () => {
      setHeldAction(undefined);
      if (heldAction) navigation.dispatch(heldAction);
    },
    /** Lets the screen go unasked, once its changes are saved. */
    release: () => {
      isReleased.current = true;
    },
  };
}
