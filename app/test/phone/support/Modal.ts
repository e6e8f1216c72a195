import {
  createContext,
  createElement,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { Platform } from 'react-native';

const isIos = Platform.OS === 'ios';
const PresenterContext = createContext({ current: new Set() });

/**
 * React Native's modal, held to UIKit's rules on iOS: it takes a moment to leave, a screen or modal
 * presents one other at a time, and none may be closed from under the one that it presents.
 */
export default function Modal({ visible, onDismiss, children, ...props }) {
  const label = props['aria-label'];
  const presenter = use(PresenterContext);
  const presented = useRef(new Set());
  const [isShown, setShown] = useState(visible);
  if (visible !== isShown && (visible || !isIos)) setShown(visible);

  const dismiss = useEffectEvent(() => {
    presenter.current.delete(presented);
    setShown(false);
    onDismiss?.();
  });
  const refuse = useEffectEvent(
    (what) => isIos && console.error(`iOS can't ${what} “${label}” now`),
  );

  useEffect(() => {
    if (visible || !isShown) return;
    const timer = setTimeout(dismiss);
    return () => clearTimeout(timer);
  }, [visible, isShown]);

  useEffect(() => {
    if (!isShown) return;
    if (presenter.current.size > 0) refuse('open');
    presenter.current.add(presented);
    return () => {
      if (presented.current.size > 0) refuse('close');
      presenter.current.delete(presented);
    };
  }, [isShown, presenter]);

  if (!isShown) return null;
  return createElement(
    'Modal',
    props,
    createElement(PresenterContext, { value: presented }, children),
  );
}
