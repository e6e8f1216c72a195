import type { Bot } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Header } from '@/components/Header';
import { Notice } from '@/components/Notice';
import { OfflineLine } from '@/components/OfflineLine';
import { Screen } from '@/components/Screen';
import { useToast } from '@/components/Toast';
import type { Starter } from '@/config/starters';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';
import type { AppScreenProps } from '@/navigation/types';
import { BasicFields } from './BasicFields';
import { ExtraFields } from './ExtraFields';
import { LookPicker } from './LookPicker';
import { StarterChips } from './StarterChips';
import { StylePicker } from './StylePicker';
import { useBotForm } from './useBotForm';

interface BotFormProps extends Pick<AppScreenProps<'BotEditor'>, 'navigation'> {
  /** The bot to edit. Without one, the form makes a new bot. */
  bot: Bot | undefined;
  starter: Starter | undefined;
}

export function BotForm({ bot, starter, navigation }: BotFormProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { form, save } = useBotForm(bot, starter);
  const guard = useLeaveGuard(form.formState.isDirty);
  const close = () => navigation.goBack();

  const { submit, isSubmitting, error } = useSubmit(form, async (values) => {
    const saved = await save(values);
    if (bot) showToast({ message: t('editor.saved') });
    // The user may have gone elsewhere during a slow save.
    if (!navigation.isFocused()) return;
    guard.release();
    if (bot) close();
    else navigation.replace('Chat', { botId: saved.id });
  });

  const header = (
    <>
      <Header title={t(bot ? 'bots.edit' : 'bots.new')} backKind="close" onBack={close} />
      <OfflineLine />
    </>
  );
  const footer = (
    <>
      <Notice message={error} />
      <Button
        label={t(bot ? 'editor.save' : 'editor.create')}
        loading={isSubmitting}
        onPress={submit}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {!bot && !starter && <StarterChips form={form} />}
      <LookPicker form={form} />
      <BasicFields form={form} />
      <StylePicker form={form} />
      <ExtraFields form={form} />
      <ConfirmDialog
        visible={guard.isAsking}
        title={t('editor.discard.title')}
        message={t('editor.discard.message')}
        cancelLabel={t('editor.discard.cancel')}
        confirmLabel={t('editor.discard.confirm')}
        onCancel={guard.stay}
        onConfirm={guard.leave}
      />
    </Screen>
  );
}
