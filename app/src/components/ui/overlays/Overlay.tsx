import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '@/theme';
import { KeyboardAvoidingView } from '../layout/keyboard';
import { Modal, type ModalProps } from './Modal';
import { Scrim } from './Scrim';

interface OverlayProps extends ModalProps {
  /** Lays out the room between the status bar and the keyboard. */
  style?: StyleProp<ViewStyle>;
}

/** A modal that shades the screen. A tap on the shade closes it. */
export function Overlay({ style, children, ...modal }: OverlayProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();

  return (
    <Modal {...modal}>
      <Scrim onPress={modal.onClose} style={[StyleSheet.absoluteFill, styles.scrim]} />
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
