import { memo, useEffect, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ItemCard, type ItemProps } from '@/components/Artefacts/editor/ItemCard';
import { Button } from '@/components/ui/controls/Button';
import { QuestionFields } from './QuestionFields';
import { QuestionPreview } from './QuestionPreview';
import { quizFormSchema } from './quizFormSchema';
import type { QuizForm } from './useQuizForm';

type QuestionCardProps = ItemProps & Pick<QuizForm, 'control' | 'trigger'>;

/** A question as it is asked, or its fields. They stay open while it has a problem, so none is hidden. */
export const QuestionCard = memo(function QuestionCard({
  control,
  trigger,
  ...item
}: QuestionCardProps) {
  const { t } = useTranslation();
  const { index, isLocked } = item;
  const name = `questions.${index}` as const;
  const question = useWatch({ control, name });
  const hasProblem = Boolean(useFormState({ control, name }).errors.questions?.[index]);
  const [isOpen, setOpen] = useState(() => !quizFormSchema.isValidSync({ questions: [question] }));

  // Typing in one option can mend its twin, which the form alone wouldn't check again.
  useEffect(() => {
    if (hasProblem) void trigger(name);
  }, [question, hasProblem, trigger, name]);

  const toggle = async () => setOpen(!isOpen || !(await trigger(name)));
  const action = isOpen ? 'preview' : 'edit';

  return (
    <ItemCard
      type="quiz"
      {...item}
      action={
        <Button
          variant="link"
          label={t(`classwork.editor.${action}`)}
          aria-label={t(`classwork.editor.${action}Question`, { number: index + 1 })}
          onPress={() => void toggle()}
        />
      }
    >
      {isOpen ? (
        <QuestionFields
          control={control}
          index={index}
          options={question.options}
          isLocked={isLocked}
        />
      ) : (
        <QuestionPreview question={question} />
      )}
    </ItemCard>
  );
});
