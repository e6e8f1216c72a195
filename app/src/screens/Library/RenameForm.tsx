import { yupResolver } from '@hookform/resolvers/yup';
import { artefactPatchSchema, MAX_LENGTH, type Artefact } from '@lorefinch/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ServerForm } from '@/components/Connection/ServerForm';
import { FormField } from '@/components/ui/fields/FormField';
import { Card } from '@/components/ui/layout/Card';
import { useSubmit } from '@/hooks/useSubmit';
import { renameArtefact } from '@/store/artefacts/artefactsThunks';
import { useAppDispatch } from '@/store/hooks';

const resolver = yupResolver(artefactPatchSchema.pick(['title']));

export function RenameForm({ artefact, onDone }: { artefact: Artefact; onDone: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm({ resolver, defaultValues: { title: artefact.title } });
  const submission = useSubmit(form, async ({ title = artefact.title }) => {
    await dispatch(renameArtefact(artefact.id, title));
    onDone();
  });

  return (
    <ServerForm to="save" submission={submission} submitLabel={t('common.save')}>
      <Card>
        <FormField
          autoFocus
          selectTextOnFocus
          control={form.control}
          name="title"
          label={t('library.titleField')}
          limit={MAX_LENGTH.title}
          enterKeyHint="done"
          onSubmitEditing={submission.submit}
        />
      </Card>
    </ServerForm>
  );
}
