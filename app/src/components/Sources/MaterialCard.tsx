import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NeedsServer } from '@/components/Connection/NeedsServer';
import { Text } from '@/components/ui/content/Text';
import { Button } from '@/components/ui/controls/Button';
import { Card } from '@/components/ui/layout/Card';
import { ActionMenu, type MenuAction } from '@/components/ui/overlays/ActionMenu';
import { Notice } from '@/components/ui/status/Notice';
import { useToast } from '@/hooks/useToast';
import { pickFiles } from '@/services/filePicker';
import { PasteDialog } from './PasteDialog';
import { FILE_LIMITS } from './sourceFacts';
import { SourceRow } from './SourceRow';
import { useStyles } from './Sources.styles';
import { UploadRow } from './UploadRow';
import type { Material } from './useMaterial';

export function MaterialCard({ material }: { material: Material }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const showToast = useToast();
  const [open, setOpen] = useState<'menu' | 'paste'>();
  const close = () => setOpen(undefined);
  const { sources, uploads, error } = material;
  const isEmpty = sources?.length === 0 && uploads.length === 0;

  const chooseFiles = () =>
    void pickFiles().then(
      (files) =>
        files.forEach((picked) => material.add({ id: randomUUID(), name: picked.name, picked })),
      () => showToast({ message: t('sources.pickFailed') }),
    );
  const ways: MenuAction[] = [
    { label: t('sources.chooseFiles'), icon: 'attach', onPress: chooseFiles },
    {
      label: t('sources.paste.title'),
      icon: 'clipboard-outline',
      takesFocus: true,
      onPress: () => setOpen('paste'),
    },
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="label" style={styles.fill}>
          {t('sources.title')}
        </Text>
        {!isEmpty && (
          <Button
            variant="link"
            label={t('sources.add')}
            aria-label={t('sources.addMaterial')}
            onPress={() => setOpen('menu')}
          />
        )}
      </View>
      {isEmpty && (
        <View style={styles.inset}>
          <Text variant="small" tone="muted">
            {t('sources.empty', FILE_LIMITS)}
          </Text>
          <View style={styles.actions}>
            {ways.map(({ label, icon, onPress }) => (
              <Button
                key={label}
                small
                variant="tint"
                icon={icon}
                label={label}
                onPress={onPress}
                style={styles.action}
              />
            ))}
          </View>
        </View>
      )}
      {!sources && (
        <View style={styles.inset}>
          <Notice message={error} />
          {error ? (
            <Button small variant="tint" label={t('sources.reload')} onPress={material.reload} />
          ) : (
            <Text variant="small" tone="muted">
              {t('sources.loading')}
            </Text>
          )}
        </View>
      )}
      {sources?.map((source) => (
        <SourceRow key={source.id} source={source} onRemove={() => material.remove(source.id)} />
      ))}
      {uploads.map((upload) => (
        <UploadRow key={upload.source.id} upload={upload} material={material} />
      ))}
      <ActionMenu
        notice={<NeedsServer />}
        visible={open === 'menu'}
        title={t('sources.addMaterial')}
        actions={ways}
        onClose={close}
      />
      {open === 'paste' && <PasteDialog onAdd={material.add} onClose={close} />}
    </Card>
  );
}
