import { MAX_LENGTH } from '@lorefinch/core';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { letterOf } from '@/components/Quiz/letterOf';
import { Text } from '@/components/ui/content/Text';
import { Chip } from '@/components/ui/controls/Chip';
import { FormField } from '@/components/ui/fields/FormField';
import { OptionField } from './OptionField';
import { useStyles } from './QuizEditor.styles';
import type { QuizForm } from './useQuizForm';

interface QuestionFieldsProps extends Pick<QuizForm, 'control'> {
  index: number;
  options: string[];
  isLocked: boolean;
}

export function QuestionFields({ control, index, options, isLocked }: QuestionFieldsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = `questions.${index}` as const;
  const {
    field: { ref, value: correctIndex, onChange },
    fieldState: { invalid },
  } = useController({ control, name: `${name}.correctIndex` });

  const passageField = (part: 'prompt' | 'explanation') => (
    <FormField
      control={control}
      name={`${name}.${part}`}
      label={t(`classwork.editor.${part}`)}
      hint={t(`classwork.editor.${part}Hint`)}
      limit={MAX_LENGTH.artefactPassage}
      readOnly={isLocked}
      multiline
    />
  );

  return (
    <>
      {passageField('prompt')}
      {options.map((_, option) => (
        <OptionField
          key={option}
          control={control}
          name={`${name}.options.${option}`}
          letter={letterOf(option)}
          isLocked={isLocked}
        />
      ))}
      <View style={styles.labelled}>
        <Text variant="label">{t('classwork.editor.key')}</Text>
        <View
          ref={ref}
          tabIndex={-1}
          role="radiogroup"
          aria-label={t('classwork.editor.key')}
          style={styles.keys}
        >
          {options.map((_, option) => (
            <Chip
              key={option}
              label={letterOf(option)}
              selected={option === correctIndex}
              disabled={isLocked}
              onPress={() => onChange(option)}
              style={styles.key}
            />
          ))}
        </View>
        {invalid && (
          <Text role="alert" variant="caption" tone="wrong">
            {t('classwork.editor.noKey')}
          </Text>
        )}
      </View>
      {passageField('explanation')}
    </>
  );
}
