import { yupResolver } from '@hookform/resolvers/yup';
import { MAX_LENGTH, pastedSourceInputSchema, type PastedSourceInput } from '@lorefinch/core';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NeedsServer } from '@/components/Connection/NeedsServer';
import { Button } from '@/components/ui/controls/Button';
import { FormField, onNext } from '@/components/ui/fields/FormField';
import { Card } from '@/components/ui/layout/Card';
import { ConfirmDialog } from '@/components/ui/overlays/ConfirmDialog';
import { Dialog } from '@/components/ui/overlays/Dialog';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import type { Upload } from '@/store/sources/uploadQueue';

interface PasteDialogProps {
  /** Text that hasn't been taken yet, to be changed. */
  earlier?: PastedSourceInput;
  onAdd: (source: Upload['source']) => void;
  onClose: () => void;
}

export function PasteDialog({ earlier, onAdd, onClose }: PasteDialogProps) {
  const { t } = useTranslation();
  const [id] = useState(() => earlier?.id ?? randomUUID());
  const [isClosing, setClosing] = useState(false);
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: yupResolver(pastedSourceInputSchema),
    defaultValues: earlier ?? { name: '', text: '' },
  });
  const guard = useLeaveGuard(formState.isDirty);
  const submit = handleSubmit(({ name, text }) => {
    onAdd({ id, name, text });
    onClose();
  });

  return (
    <Dialog
      visible
      title={t('sources.paste.title')}
      onClose={formState.isDirty ? () => setClosing(true) : onClose}
    >
      <NeedsServer to="addMaterial" />
      <Card>
        <FormField
          autoFocus
          control={control}
          name="name"
          label={t('sources.paste.name')}
          placeholder={t('sources.paste.nameExample')}
          limit={MAX_LENGTH.title}
          {...onNext(() => setFocus('text'))}
        />
        <FormField
          multiline
          numberOfLines={8}
          control={control}
          name="text"
          label={t('sources.paste.text')}
          placeholder={t('sources.paste.textExample')}
        />
      </Card>
      <Button label={t('sources.paste.add')} onPress={() => void submit()} />
      <ConfirmDialog
        isOverDialog
        visible={isClosing || guard.isAsking}
        title={t('sources.paste.discard')}
        message={t('editor.discard.message')}
        confirmLabel={t('editor.discard.confirm')}
        cancelLabel={t('editor.discard.cancel')}
        onConfirm={isClosing ? onClose : guard.leave}
        onCancel={isClosing ? () => setClosing(false) : guard.stay}
      />
    </Dialog>
  );
}
