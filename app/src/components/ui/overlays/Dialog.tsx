import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '@/hooks/useIsWide';
import { makeStyles, space } from '@/theme';
import { Heading } from '../content/Heading';
import { IconButton } from '../controls/IconButton';
import { useKeyboardScrolling } from '../layout/useKeyboardScrolling';
import { FadeIn } from '../motion/FadeIn';
import { Overlay } from './Overlay';

interface DialogProps {
  visible: boolean;
  title: string;
  /**
   * A `sheet` has a close button, and on a phone it rises from the foot, within a thumb's reach.
   * An `alert` stands in the middle and is closed by its own buttons.
   */
  kind?: 'sheet' | 'alert';
  /** Takes all the height it may, so that it holds still while its content changes. */
  tall?: boolean;
  onClose: () => void;
  /** On iOS, called once the dialog has left the screen. */
  onDismiss?: () => void;
  children: ReactNode;
}

export function Dialog({
  visible,
  title,
  kind = 'sheet',
  tall,
  onClose,
  onDismiss,
  children,
}: DialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const keyboardScrolling = useKeyboardScrolling();
  const isDocked = !useIsWide() && kind === 'sheet';

  return (
    <Overlay
      visible={visible}
      label={title}
      onClose={onClose}
      onDismiss={onDismiss}
      style={[styles.stage, isDocked ? styles.atFoot : styles.inMiddle]}
    >
      <FadeIn style={[styles.panel, styles[kind], isDocked && styles.docked, tall && styles.tall]}>
        <View style={styles.titleRow}>
          <Heading variant="heading" style={styles.title}>
            {title}
          </Heading>
          {kind === 'sheet' && (
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          )}
        </View>
        <ScrollView
          {...keyboardScrolling}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.body, isDocked && { paddingBottom: bottom + space.lg }]}
        >
          {children}
        </ScrollView>
      </FadeIn>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, radius, size, floating }) => ({
  stage: { alignItems: 'center' },
  atFoot: { justifyContent: 'flex-end' },
  inMiddle: { justifyContent: 'center', paddingHorizontal: space.gutter },
  panel: {
    ...floating,
    width: '100%',
    maxWidth: size.narrowColumn,
    maxHeight: '92%',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.line,
  },
  tall: { flex: 1 },
  sheet: { backgroundColor: colors.background },
  alert: { padding: space.xs, backgroundColor: colors.card },
  docked: {
    maxWidth: size.column,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: space.md,
    paddingHorizontal: space.sm,
  },
  // Without a minimum width, a browser widens the title to its longest word.
  title: { flex: 1, minWidth: 0, padding: space.sm },
  body: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
}));
