import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, type ReactNode } from 'react';
import { Modal, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '@/theme';
import { KeyboardAvoidingView } from './keyboard';
import { Scrim } from './Scrim';

interface OverlayProps {
  visible: boolean;
  label: string;
  onClose: () => void;
  /** On iOS, called once the overlay has left the screen. */
  onDismiss?: () => void;
  /** Lays out the room between the status bar and the keyboard. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Shades the screen and holds the focus. Escape, Back and a tap on the shade close it. */
export function Overlay({ visible, label, onClose, onDismiss, style, children }: OverlayProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const screen = use(NavigationContext);

  // A browser's Back can change the screen beneath.
  useEffect(
    () => (visible ? screen?.addListener('blur', onClose) : undefined),
    [screen, visible, onClose],
  );

  return (
    <Modal
      visible={visible}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <Scrim onPress={onClose} style={[StyleSheet.absoluteFill, styles.scrim]} />
      <KeyboardAvoidingView style={[styles.stage, { marginTop: top }, style]}>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  stage: { flex: 1, pointerEvents: 'box-none' },
}));
