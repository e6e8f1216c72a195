import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/content/ProgressBar';
import { IconButton } from '@/components/ui/controls/IconButton';
import { ConfirmDialog } from '@/components/ui/overlays/ConfirmDialog';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Upload } from '@/store/sources/uploadQueue';
import { PasteDialog } from './PasteDialog';
import { statusOf } from './sourceFacts';
import { SourceLabel } from './SourceLabel';
import { useStyles } from './Sources.styles';
import type { Material } from './useMaterial';

export function UploadRow({ upload, material }: { upload: Upload; material: Material }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState<'text' | 'removal'>();
  const { source, state, sent = 0, failure } = upload;
  const { name } = source;
  const isText = 'text' in source;
  const isSending = state === 'sending';
  const status = statusOf(upload);
  const close = () => setOpen(undefined);
  const discard = () => material.discard(upload);
  useAnnouncement(failure && status);

  return (
    <View style={styles.row}>
      <View style={styles.label}>
        <SourceLabel
          name={name}
          detail={status}
          icon={failure ? 'alert-circle' : 'document-attach'}
          isBusy={isSending}
          isFaulty={failure !== undefined}
        >
          {isSending && (
            <View style={styles.progress}>
              <ProgressBar label={name} value={Math.floor(sent * 100)} max={100} />
            </View>
          )}
        </SourceLabel>
      </View>
      {state === 'failed' && (
        <IconButton
          icon="refresh"
          size={20}
          tone="brand"
          label={t('sources.retry', { name })}
          onPress={() => material.add(source)}
        />
      )}
      {isText && ['held', 'refused'].includes(state) && (
        <IconButton
          icon="create-outline"
          size={20}
          tone="muted"
          label={t('sources.edit', { name })}
          onPress={() => setOpen('text')}
        />
      )}
      <IconButton
        icon="close"
        size={20}
        tone="muted"
        label={t(isSending ? 'sources.cancel' : 'sources.discard', { name })}
        onPress={isText ? () => setOpen('removal') : discard}
      />
      {isText && open === 'text' && (
        <PasteDialog earlier={source} onAdd={material.add} onClose={close} />
      )}
      <ConfirmDialog
        visible={open === 'removal'}
        title={t('sources.remove.title', { name })}
        message={t('editor.discard.message')}
        confirmLabel={t('sources.remove.confirm')}
        onConfirm={discard}
        onCancel={close}
      />
    </View>
  );
}
