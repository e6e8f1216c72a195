import { yupResolver } from '@hookform/resolvers/yup';
import { RESET_CODE_DIGITS, resetRequestSchema } from '@lorefinch/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EMAIL_FIELD } from '@/components/Account/credentialFields';
import { ServerForm } from '@/components/Connection/ServerForm';
import { Button } from '@/components/ui/controls/Button';
import { FormField } from '@/components/ui/fields/FormField';
import { Card } from '@/components/ui/layout/Card';
import { EmptyState } from '@/components/ui/status/EmptyState';
import { useSubmit } from '@/hooks/useSubmit';
import { useAppDispatch } from '@/store/hooks';
import { requestResetCode } from '@/store/session/sessionThunks';

interface RequestCodeFormProps {
  email: string;
  onSent: (email: string) => void;
}

export function RequestCodeForm({ email, onSent }: RequestCodeFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm({ resolver: yupResolver(resetRequestSchema), defaultValues: { email } });
  const submission = useSubmit(form, async (values) => {
    await dispatch(requestResetCode(values));
    onSent(values.email);
  });
  // A phone may restart the app while the user is reading their mail.
  const skip = form.handleSubmit((values) => onSent(values.email));

  return (
    <>
      <EmptyState
        compact
        icon="key-outline"
        title={t('account.reset.askTitle')}
        message={t('account.reset.askMessage', { digits: RESET_CODE_DIGITS })}
      />

      <ServerForm submission={submission} submitLabel={t('account.reset.send')}>
        <Card>
          <FormField
            {...EMAIL_FIELD}
            control={form.control}
            name="email"
            label={t('account.email')}
            placeholder={t('account.emailExample')}
            enterKeyHint="send"
            onSubmitEditing={submission.submit}
          />
        </Card>
      </ServerForm>
      <Button variant="link" label={t('account.reset.haveCode')} onPress={() => void skip()} />
    </>
  );
}
