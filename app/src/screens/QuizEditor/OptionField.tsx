import { MAX_LENGTH } from '@lorefinch/core';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/fields/TextField';
import { problemText } from '@/i18n';
import { TWIN_OPTION } from './quizFormSchema';
import type { QuizForm } from './useQuizForm';

const FITS_ONE_LINE = /^.{0,36}$/u;

interface OptionFieldProps extends Pick<QuizForm, 'control'> {
  name: `questions.${number}.options.${number}`;
  letter: string;
  isLocked: boolean;
}

export function OptionField({ control, name, letter, isLocked }: OptionFieldProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  // Settled once, since a field that changed its kind would lose the cursor.
  const [isLong] = useState(!FITS_ONE_LINE.test(value));
  const problem =
    error?.type === TWIN_OPTION
      ? t('classwork.editor.twin')
      : error?.message && problemText(error.message);

  return (
    <TextField
      ref={ref}
      label={t('classwork.editor.option', { letter })}
      value={value}
      error={problem}
      limit={MAX_LENGTH.artefactPhrase}
      readOnly={isLocked}
      multiline={isLong}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
