import { yupResolver } from '@hookform/resolvers/yup';
import {
  MAX_LENGTH,
  problem,
  QUESTION_COUNT,
  textField,
  TIMER_SECONDS,
  type ArtefactRequest,
} from '@lorefinch/core';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { boolean, number, object } from 'yup';
import { NeedsServer } from '@/components/Connection/NeedsServer';
import { Button } from '@/components/ui/controls/Button';
import { SegmentedControl } from '@/components/ui/controls/SegmentedControl';
import { Stepper } from '@/components/ui/controls/Stepper';
import { FormField } from '@/components/ui/fields/FormField';
import { Card } from '@/components/ui/layout/Card';
import { Dialog } from '@/components/ui/overlays/Dialog';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { quizSetUp, selectQuizSetup } from '@/store/preferences/preferencesSlice';
import { selectIsOffline } from '@/store/sync/syncSlice';
import { sync } from '@/store/sync/syncThunks';
import type { Wish } from './readRequest';

const TIMER_STEP_SEC = 15;
const TIMINGS = ['untimed', 'timed'] as const;

const setupSchema = object({
  topic: textField(MAX_LENGTH.topic).required(problem('required')),
  questionCount: number().min(QUESTION_COUNT.min).max(QUESTION_COUNT.max).defined(),
  isTimed: boolean().defined(),
  timerSec: number().min(TIMER_SECONDS.min).max(TIMER_SECONDS.max).defined(),
});

interface RequestSheetProps {
  wish: Wish;
  /** The message that was read as this wish. */
  typed?: string;
  onSend: (text: string, request?: ArtefactRequest) => void;
  onClose: () => void;
}

export function RequestSheet({ wish, typed, onSend, onClose }: RequestSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const last = useAppSelector(selectQuizSetup);
  const isOffline = useAppSelector(selectIsOffline);
  const { artefactType } = wish;
  const isQuiz = artefactType === 'quiz';
  const { control, handleSubmit, setValue } = useForm({
    resolver: yupResolver(setupSchema),
    defaultValues: {
      ...last,
      topic: wish.topic ?? '',
      questionCount: wish.questionCount ?? last.questionCount,
    },
  });
  const [questionCount, isTimed, timerSec] = useWatch({
    control,
    name: ['questionCount', 'isTimed', 'timerSec'],
  });

  // The server may be back already, and the button shouldn't wait for the next sync to find out.
  useEffect(() => {
    if (isOffline) void dispatch(sync());
  }, [dispatch, isOffline]);

  const send = handleSubmit(({ topic, ...setup }) => {
    if (isOffline) return;
    if (isQuiz) dispatch(quizSetUp(setup));
    const text =
      typed && topic === wish.topic ? typed : t(`artefacts.ask.${artefactType}.message`, { topic });
    onSend(text, { artefactType, topic, questionCount: isQuiz ? setup.questionCount : undefined });
  });
  const submit = () => void send();

  return (
    <Dialog visible title={t(`artefacts.ask.${artefactType}.title`)} onClose={onClose}>
      <NeedsServer to="build" />
      <Card>
        <FormField
          control={control}
          name="topic"
          label={t('artefacts.setup.topic')}
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        {isQuiz && (
          <Stepper
            label={t('artefacts.setup.questions')}
            value={questionCount}
            range={QUESTION_COUNT}
            onChange={(count) => setValue('questionCount', count)}
          />
        )}
      </Card>
      {isQuiz && (
        <Card>
          <SegmentedControl
            label={t('artefacts.setup.timer')}
            options={TIMINGS}
            labelOf={(timing) => t(`artefacts.setup.${timing}`)}
            value={isTimed ? 'timed' : 'untimed'}
            onChange={(timing) => setValue('isTimed', timing === 'timed')}
          />
          {isTimed && (
            <Stepper
              label={t('artefacts.setup.perQuestion')}
              value={timerSec}
              range={TIMER_SECONDS}
              step={TIMER_STEP_SEC}
              format={(seconds) => t('artefacts.setup.seconds', { seconds })}
              onChange={(seconds) => setValue('timerSec', seconds)}
            />
          )}
        </Card>
      )}
      <Button
        label={t(`artefacts.ask.${artefactType}.submit`)}
        disabled={isOffline}
        onPress={submit}
      />
      {typed ? (
        <Button
          variant="link"
          label={t('artefacts.setup.justSend')}
          onPress={() => onSend(typed)}
        />
      ) : null}
    </Dialog>
  );
}
