import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { codeIn } from '@/components/Lessons/joinLink';
import { TextField } from '@/components/ui/fields/TextField';
import { problemText } from '@/i18n';

interface CodeFieldProps {
  control: Control<{ code: string }>;
  onSubmit: () => void;
}

export function CodeField({ control, onSubmit }: CodeFieldProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'code' });
  const problem = error?.message && problemText(error.message);

  return (
    <TextField
      ref={ref}
      label={t('join.code')}
      hint={t('join.codeHint')}
      value={value}
      error={error?.type === 'not_found' ? t('join.notFound') : problem}
      autoFocus={value === ''}
      autoCapitalize="characters"
      autoCorrect={false}
      enterKeyHint="go"
      onChangeText={(text) => onChange(codeIn(text))}
      onSubmitEditing={onSubmit}
    />
  );
}
