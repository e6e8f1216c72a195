import type { Source } from '@lorefinch/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NeedsServer } from '@/components/Connection/NeedsServer';
import { Text } from '@/components/ui/content/Text';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Touchable } from '@/components/ui/controls/Touchable';
import { ActionMenu } from '@/components/ui/overlays/ActionMenu';
import { ConfirmDialog } from '@/components/ui/overlays/ConfirmDialog';
import { useAction } from '@/hooks/useAction';
import { Excerpt } from './Excerpt';
import { extentOf, FORMAT_ICONS, gapsOf } from './sourceFacts';
import { SourceLabel } from './SourceLabel';
import { useStyles } from './Sources.styles';

export function SourceRow({ source, onRemove }: { source: Source; onRemove: () => Promise<void> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState<'menu' | 'preview' | 'removal'>();
  const removal = useAction(onRemove);
  const { name } = source;
  const gaps = gapsOf(source);
  const preview = () => setOpen('preview');
  const close = () => {
    setOpen(undefined);
    removal.clearError();
  };

  return (
    <View style={styles.row}>
      <Touchable feedback="wash" onPress={preview} style={styles.label}>
        <SourceLabel name={name} detail={extentOf(source)} icon={FORMAT_ICONS[source.format]}>
          {gaps && (
            <Text variant="caption" tone="streak">
              {gaps}
            </Text>
          )}
        </SourceLabel>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        size={18}
        tone="muted"
        label={t('sources.options', { name })}
        onPress={() => setOpen('menu')}
      />
      <ActionMenu
        visible={open === 'menu'}
        title={name}
        actions={[
          { label: t('sources.preview.open'), icon: 'eye-outline', onPress: preview },
          {
            label: t('sources.remove.confirm'),
            icon: 'trash-outline',
            destructive: true,
            onPress: () => setOpen('removal'),
          },
        ]}
        onClose={close}
      />
      {open === 'preview' && (
        <Excerpt
          sourceName={name}
          format={source.format}
          place={t('sources.preview.place', { extent: extentOf(source) })}
          text={source.preview}
          onClose={close}
        >
          <Text variant="caption" tone="muted" centered>
            {t('sources.preview.about')}
          </Text>
        </Excerpt>
      )}
      <ConfirmDialog
        notice={<NeedsServer />}
        visible={open === 'removal'}
        title={t('sources.remove.title', { name })}
        message={t('sources.remove.message')}
        confirmLabel={t('sources.remove.confirm')}
        loading={removal.isRunning}
        error={removal.error}
        onConfirm={removal.run}
        onCancel={close}
      />
    </View>
  );
}
