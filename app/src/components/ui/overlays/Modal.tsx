import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Modal as NativeModal, Platform } from 'react-native';
import { ToastLayer } from './Toast';

export interface ModalProps {
  visible: boolean;
  label: string;
  onClose: () => void;
  /** Called once the modal has left the screen, except on Android. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** Lets a modal tell the one that it was opened from that it lies over it. */
const CoverContext = createContext<((isCovered: boolean) => void) | null>(null);

/** Lies over the whole app and holds the focus. Escape and Back close it. */
export function Modal({ visible, label, onClose, onDismiss, children }: ModalProps) {
  const screen = use(NavigationContext);
  const cover = use(CoverContext);
  const [isCovered, setCovered] = useState(false);

  useEffect(() => {
    if (!visible) return;
    cover?.(true);
    return () => cover?.(false);
  }, [cover, visible]);

  // A browser's Back can change the screen beneath.
  useEffect(
    () => (visible ? screen?.addListener('blur', onClose) : undefined),
    [screen, visible, onClose],
  );

  return (
    <NativeModal
      visible={visible}
      aria-label={label}
      // react-native-web takes a covered modal's role away, but leaves it marked as modal.
      aria-hidden={Platform.OS === 'web' && isCovered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <CoverContext value={setCovered}>{children}</CoverContext>
      {/* At the foot, a toast would cover a menu's rows. */}
      <ToastLayer edge="top" />
    </NativeModal>
  );
}
