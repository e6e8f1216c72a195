import { yupResolver } from '@hookform/resolvers/yup';
import { artefactPatchSchema, MAX_LENGTH, type Artefact } from '@lorefinch/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NeedsServer } from '@/components/Connection/NeedsServer';
import { Button } from '@/components/ui/controls/Button';
import { FormField } from '@/components/ui/fields/FormField';
import { Card } from '@/components/ui/layout/Card';
import { Notice } from '@/components/ui/status/Notice';
import { useSubmit } from '@/hooks/useSubmit';
import { renameArtefact } from '@/store/artefacts/artefactsThunks';
import { useAppDispatch } from '@/store/hooks';

const resolver = yupResolver(artefactPatchSchema.pick(['title']));

export function RenameForm({ artefact, onDone }: { artefact: Artefact; onDone: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm({ resolver, defaultValues: { title: artefact.title } });
  const { submit, isSubmitting, error } = useSubmit(form, async ({ title = artefact.title }) => {
    await dispatch(renameArtefact(artefact.id, title));
    onDone();
  });

  return (
    <>
      <NeedsServer to="save" />
      <Card>
        <FormField
          autoFocus
          selectTextOnFocus
          control={form.control}
          name="title"
          label={t('library.titleField')}
          limit={MAX_LENGTH.title}
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
      </Card>
      <Notice message={error} />
      <Button label={t('common.save')} loading={isSubmitting} onPress={submit} />
    </>
  );
}
