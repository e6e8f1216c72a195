import type { Bot, BotInput } from '@lorefinch/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NeedsServer } from '@/components/Connection/NeedsServer';
import { MaterialCard } from '@/components/Sources/MaterialCard';
import { useMaterial } from '@/components/Sources/useMaterial';
import { Button } from '@/components/ui/controls/Button';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { DiscardDialog } from '@/components/ui/overlays/DiscardDialog';
import { Notice } from '@/components/ui/status/Notice';
import type { Starter } from '@/config/starters';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { useToast } from '@/hooks/useToast';
import type { AppScreenProps } from '@/navigation/types';
import { BasicFields } from './BasicFields';
import { ExtraFields } from './ExtraFields';
import { LookPicker } from './LookPicker';
import { StarterChips } from './StarterChips';
import { StylePicker } from './StylePicker';
import { TeacherFields } from './TeacherFields';
import { useBotForm } from './useBotForm';

interface BotFormProps extends Pick<AppScreenProps<'BotEditor'>, 'navigation'> {
  /** The bot to edit. Without one, the form makes a new bot. */
  bot: Bot | undefined;
  starter: Starter | undefined;
}

export function BotForm({ bot, starter, navigation }: BotFormProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { form, save, savedId, isTeacher } = useBotForm(bot, starter);
  const material = useMaterial(savedId);
  const [materialPhase, setMaterialPhase] = useState<'sending' | 'incomplete'>();
  const guard = useLeaveGuard(form.formState.isDirty || material.hasUnsent);
  const close = () => navigation.goBack();

  const saveThen = (goOn: (botId: string) => void) => async (values: BotInput) => {
    const { id } = await save(values);
    setMaterialPhase('sending');
    const isComplete = await material.finish(id);
    setMaterialPhase(isComplete ? undefined : 'incomplete');
    // The user may have gone elsewhere during a slow save.
    if (!isComplete || !navigation.isFocused()) return;
    guard.release();
    goOn(id);
  };
  const done = useSubmit(
    form,
    saveThen((botId) => {
      if (bot) {
        showToast({ message: t('editor.saved') });
        close();
      } else navigation.replace('Chat', { botId });
    }),
  );
  const toLesson = useSubmit(
    form,
    saveThen((botId) => navigation.popTo('Lesson', { botId })),
  );
  const hasLeftovers =
    materialPhase === 'incomplete' && material.uploads.some(({ failure }) => failure);
  const newBotLabel = savedId ? 'editor.startChatting' : 'editor.create';
  const doneLabel = bot ? 'editor.save' : newBotLabel;
  const awaitsMaterial = materialPhase === 'sending' && material.hasUnsent;

  const header = (
    <Header title={t(bot ? 'bots.edit' : 'bots.new')} backKind="close" onBack={close} />
  );
  const footer = (
    <>
      <NeedsServer to="save" />
      <Notice message={done.error} />
      {hasLeftovers && <Notice message={t('editor.materialLeft')} />}
      <Button
        label={t(awaitsMaterial ? 'editor.addingMaterial' : doneLabel)}
        loading={done.isSubmitting || materialPhase === 'sending'}
        onPress={done.submit}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {!savedId && !starter && <StarterChips form={form} />}
      <LookPicker form={form} />
      <BasicFields form={form} />
      <StylePicker form={form} />
      <MaterialCard material={material} />
      <ExtraFields form={form} />
      {isTeacher && (
        <TeacherFields
          form={form}
          isPublished={Boolean(bot?.published)}
          onOpenLesson={toLesson.submit}
        />
      )}
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
