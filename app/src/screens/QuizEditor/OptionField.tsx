import { MAX_LENGTH } from '@lorefinch/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/ui/fields/FormField';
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
  const value = useWatch({ control, name });
  // Settled once, since a field that changed its kind would lose the cursor.
  const [isLong] = useState(!FITS_ONE_LINE.test(value));

  return (
    <FormField
      control={control}
      name={name}
      label={t('classwork.editor.option', { letter })}
      ownErrors={{ [TWIN_OPTION]: t('classwork.editor.twin') }}
      limit={MAX_LENGTH.artefactPhrase}
      readOnly={isLocked}
      multiline={isLong}
    />
  );
}
