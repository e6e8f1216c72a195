import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { problemText } from '@/i18n';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'error' | 'onChangeText' | 'onBlur' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | undefined>;
  /** The words for errors that are no schema's problem codes, by the error's type. */
  ownErrors?: Record<string, string>;
  /** Turns what was typed or pasted into the field's value. */
  parse?: (text: string) => string;
}

/** A text field of a react-hook-form form, which words the problem that its schema reports. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ownErrors,
  parse = (text) => text,
  ...props
}: FormFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      error={error && (ownErrors?.[error.type] ?? problemText(error.message ?? ''))}
      onChangeText={(text) => onChange(parse(text))}
      onBlur={onBlur}
    />
  );
}

/** Props that make a field's Enter key move on, with the keyboard staying up. */
export const onNext = (onSubmitEditing: () => void) =>
  // react-native-web knows only the older `blurOnSubmit`.
  ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    blurOnSubmit: false,
    onSubmitEditing,
  }) as const;
