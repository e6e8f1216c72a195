import { useRef } from 'react';
import type { FieldValues, Path, SubmitErrorHandler, UseFormReturn } from 'react-hook-form';
import { failureText } from '@/i18n';
import { toFailure } from '@/services/failure';

/**
 * Submits a form once its values are valid. A problem that the server finds with a field goes
 * beside that field, and any other failure becomes `error`. What was typed always stays.
 */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  action: (values: Output) => Promise<unknown>,
  onInvalid?: SubmitErrorHandler<Values>,
) {
  // A second press can come before the render that shows the first.
  const isUnderWay = useRef(false);
  const { errors, isSubmitting } = form.formState;

  const showFailure = (error: unknown) => {
    const { code, problems } = toFailure(error);
    const ofFields = Object.entries(problems).filter(([name]) => name in form.getValues());
    for (const [name, message] of ofFields) {
      form.setError(name as Path<Values>, { message }, { shouldFocus: true });
    }
    if (ofFields.length === 0) form.setError('root', { type: code, message: failureText(code) });
  };

  const submit = () => {
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    const validateAndSend = form.handleSubmit(
      (values) => action(values).catch(showFailure),
      onInvalid,
    );
    void validateAndSend().finally(() => (isUnderWay.current = false));
  };

  return { submit, isSubmitting, error: errors.root?.message };
}

export type Submission = ReturnType<typeof useSubmit>;
