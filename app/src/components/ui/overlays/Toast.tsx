import { useFocusEffect } from '@react-navigation/native';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { ToastContext, type Toast } from '@/hooks/useToast';
import { makeStyles, space } from '@/theme';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { KeyboardAvoidingView } from '../layout/keyboard';
import { FadeIn } from '../motion/FadeIn';

const SHOWN_MS = 4_000;
const SHOWN_WITH_ACTION_MS = 8_000;
// Clears the tab bar or a pinned button.
const FOOT_CLEARANCE = 96;

interface Layers {
  toast: Toast | undefined;
  dismiss: () => void;
  topId: string | undefined;
  setIds: Dispatch<SetStateAction<string[]>>;
  clearance: number;
  setClearance: (clearance: number) => void;
}

const LayersContext = createContext<Layers | null>(null);

function useLayers() {
  const layers = use(LayersContext);
  if (!layers) throw new Error('A toast needs a ToastProvider above it');
  return layers;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast>();
  const [ids, setIds] = useState<string[]>([]);
  const [clearance, setClearance] = useState(FOOT_CLEARANCE);
  const dismiss = () => setToast(undefined);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const shownMs = toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS;
    const timer = setTimeout(() => setToast(undefined), shownMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <LayersContext value={{ toast, dismiss, topId: ids.at(-1), setIds, clearance, setClearance }}>
        {children}
        <ToastLayer />
      </LayersContext>
    </ToastContext>
  );
}

/** Holds a tall footer's content, and keeps toasts above it while its screen is in front. */
export function ClearOfToasts(props: ViewProps) {
  const { setClearance } = useLayers();
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      setClearance(Math.max(FOOT_CLEARANCE, height + space.xl));
      return () => setClearance(FOOT_CLEARANCE);
    }, [height, setClearance]),
  );

  return <View {...props} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} />;
}

/** Nothing can be drawn over a modal, so each has a layer, and the newest shows the toast. */
export function ToastLayer({ edge = 'bottom' }: { edge?: 'top' | 'bottom' }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const id = useId();
  const { toast, dismiss, topId, setIds, clearance } = useLayers();

  useEffect(() => {
    setIds((ids) => [...ids, id]);
    return () => setIds((ids) => ids.filter((other) => other !== id));
  }, [id, setIds]);

  if (id !== topId) return null;

  const act = () => {
    dismiss();
    toast?.action?.onPress();
  };

  return (
    <KeyboardAvoidingView
      testID="toasts"
      style={[StyleSheet.absoluteFill, styles.layer, styles[edge]]}
    >
      <View
        role="status"
        style={[
          styles.slot,
          !toast?.action && styles.passive,
          { marginTop: top + space.sm, marginBottom: bottom + clearance },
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
  );
}

const useStyles = makeStyles(({ colors, radius, size, floating }) => ({
  layer: { alignItems: 'center', pointerEvents: 'box-none' },
  top: { justifyContent: 'flex-start' },
  bottom: { justifyContent: 'flex-end' },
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
