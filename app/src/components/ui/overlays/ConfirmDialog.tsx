import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAfterDismissal } from '@/hooks/useAfterDismissal';
import { makeStyles } from '@/theme';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { Notice } from '../status/Notice';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  /** What would be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** True while the confirmed action runs. */
  loading?: boolean;
  /** Why the confirmed action failed. */
  error?: string;
  /** Stands under the message. */
  notice?: ReactNode;
  /** It then closes, by `onCancel`, before an action that may close the dialog beneath. */
  isOverDialog?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before something that can't be undone. The safe answer comes first, and takes the focus. */
export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  loading,
  error,
  notice,
  isOverDialog,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { run, onDismiss } = useAfterDismissal();

  const closeAndConfirm = () => {
    onCancel();
    run(onConfirm);
  };

  return (
    <Dialog kind="alert" visible={visible} title={title} onClose={onCancel} onDismiss={onDismiss}>
      <Text tone="muted">{message}</Text>
      {notice}
      <Notice message={error} />
      <View style={styles.answers}>
        <Button
          variant="tint"
          label={cancelLabel ?? t('common.cancel')}
          onPress={onCancel}
          style={styles.answer}
        />
        <Button
          variant="danger"
          label={confirmLabel}
          loading={loading}
          onPress={isOverDialog ? closeAndConfirm : onConfirm}
          style={styles.answer}
        />
      </View>
    </Dialog>
  );
}

const useStyles = makeStyles(({ space }) => ({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
  answer: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
