import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { codeIn } from '@/components/Lessons/joinLink';
import { FormField } from '@/components/ui/fields/FormField';

interface CodeFieldProps {
  control: Control<{ code: string }>;
  onSubmit: () => void;
}

export function CodeField({ control, onSubmit }: CodeFieldProps) {
  const { t } = useTranslation();
  const isEmpty = useWatch({ control, name: 'code' }) === '';

  return (
    <FormField
      control={control}
      name="code"
      label={t('join.code')}
      hint={t('join.codeHint')}
      ownErrors={{ not_found: t('join.notFound') }}
      parse={codeIn}
      autoFocus={isEmpty}
      autoCapitalize="characters"
      autoCorrect={false}
      enterKeyHint="go"
      onSubmitEditing={onSubmit}
    />
  );
}
