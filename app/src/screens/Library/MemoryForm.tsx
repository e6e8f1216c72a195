import { yupResolver } from '@hookform/resolvers/yup';
import { MAX_LENGTH, memoryInputSchema, type Bot } from '@lorefinch/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NeedsServer } from '@/components/Connection/NeedsServer';
import { Button } from '@/components/ui/controls/Button';
import { FormField } from '@/components/ui/fields/FormField';
import { DiscardDialog } from '@/components/ui/overlays/DiscardDialog';
import { Notice } from '@/components/ui/status/Notice';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { useToast } from '@/hooks/useToast';
import { saveMemory } from '@/store/bots/botsThunks';
import { useAppDispatch } from '@/store/hooks';
import { useStyles } from './Library.styles';

export function MemoryForm({ bot, onClose }: { bot: Bot; onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const form = useForm({
    resolver: yupResolver(memoryInputSchema),
    defaultValues: { memorySummary: bot.memorySummary },
  });
  const guard = useLeaveGuard(form.formState.isDirty);
  const { submit, isSubmitting, error } = useSubmit(form, async (values) => {
    await dispatch(saveMemory(bot.id, values));
    showToast({ message: t('library.memory.saved') });
    onClose();
  });

  return (
    <>
      <NeedsServer to="save" />
      <FormField
        autoFocus
        multiline
        numberOfLines={9}
        control={form.control}
        name="memorySummary"
        label={t('library.memory.label')}
        placeholder={t('library.memory.example')}
        limit={MAX_LENGTH.memory}
      />
      <Notice message={error} />
      <View style={styles.actions}>
        <Button
          small
          variant="tint"
          label={t('common.cancel')}
          onPress={() => guard.askBefore(onClose)}
          style={styles.fill}
        />
        <Button
          small
          label={t('common.save')}
          loading={isSubmitting}
          onPress={submit}
          style={styles.fill}
        />
      </View>
      <DiscardDialog guard={guard} />
    </>
  );
}
