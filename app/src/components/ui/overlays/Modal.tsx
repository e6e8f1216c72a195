import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, type ReactNode } from 'react';
import { Modal as NativeModal } from 'react-native';
import { ToastLayer } from './Toast';

export interface ModalProps {
  visible: boolean;
  label: string;
  onClose: () => void;
  /** Called once the modal has left the screen, except on Android. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** Lies over the whole app and holds the focus. Escape and Back close it. */
export function Modal({ visible, label, onClose, onDismiss, children }: ModalProps) {
  const screen = use(NavigationContext);

  // A browser's Back can change the screen beneath.
  useEffect(
    () => (visible ? screen?.addListener('blur', onClose) : undefined),
    [screen, visible, onClose],
  );

  return (
    <NativeModal
      visible={visible}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      {children}
      {/* At the foot, a toast would cover a menu's rows. */}
      <ToastLayer edge="top" />
    </NativeModal>
  );
}
