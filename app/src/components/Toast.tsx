import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { makeStyles } from '@/theme';
import { Button } from './Button';
import { FadeIn } from './FadeIn';
import { KeyboardAvoidingView } from './keyboard';
import { Text } from './Text';

const SHOWN_MS = 4_000;
const SHOWN_WITH_ACTION_MS = 8_000;
// Clears the tab bar, a pinned button or the composer.
const FOOT_CLEARANCE = 96;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Gives the function that shows a toast. A new toast replaces the one on screen. */
export function useToast() {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast needs a ToastProvider above it');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast>();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const shownMs = toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS;
    const timer = setTimeout(() => setToast(undefined), shownMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const act = () => {
    setToast(undefined);
    toast?.action?.onPress();
  };

  return (
    <ToastContext value={setToast}>
      {children}
      <KeyboardAvoidingView style={[StyleSheet.absoluteFill, styles.layer]}>
        <View
          role="status"
          style={[
            styles.slot,
            !toast?.action && styles.passive,
            { marginBottom: bottom + FOOT_CLEARANCE },
          ]}
        >
          {toast && (
            <FadeIn key={toast.message} style={styles.toast}>
              <Text variant="smallMedium" style={styles.message}>
                {toast.message}
              </Text>
              {toast.action && <Button variant="link" label={toast.action.label} onPress={act} />}
            </FadeIn>
          )}
        </View>
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size, floating }) => ({
  layer: { alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  slot: {
    width: '100%',
    maxWidth: size.narrowColumn,
    alignItems: 'center',
    paddingHorizontal: space.gutter,
    pointerEvents: 'box-none',
  },
  passive: { pointerEvents: 'none' },
  toast: {
    ...floating,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.brandText,
    backgroundColor: colors.brandTint,
  },
  message: { flexShrink: 1, paddingHorizontal: space.sm, paddingVertical: space.md },
}));
