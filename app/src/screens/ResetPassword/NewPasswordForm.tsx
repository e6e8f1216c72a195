import { yupResolver } from '@hookform/resolvers/yup';
import {
  MIN_PASSWORD_LENGTH,
  RESET_CODE_DIGITS,
  RESET_CODE_MINUTES,
  resetConfirmSchema,
} from '@lorefinch/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NEW_PASSWORD_FIELD } from '@/components/Account/credentialFields';
import { ServerForm } from '@/components/Connection/ServerForm';
import { Button } from '@/components/ui/controls/Button';
import { FormField, onNext } from '@/components/ui/fields/FormField';
import { Card } from '@/components/ui/layout/Card';
import { EmptyState } from '@/components/ui/status/EmptyState';
import { Notice } from '@/components/ui/status/Notice';
import { useAction } from '@/hooks/useAction';
import { useSubmit } from '@/hooks/useSubmit';
import { useToast } from '@/hooks/useToast';
import { useAppDispatch } from '@/store/hooks';
import { requestResetCode, resetPassword } from '@/store/session/sessionThunks';

export function NewPasswordForm({ email }: { email: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const form = useForm({
    resolver: yupResolver(resetConfirmSchema),
    defaultValues: { email, code: '', password: '' },
  });
  const submission = useSubmit(form, (values) => dispatch(resetPassword(values)));
  const resend = useAction(async () => {
    await dispatch(requestResetCode({ email }));
    form.resetField('code');
    showToast({ message: t('account.reset.resent') });
  });

  return (
    <>
      <EmptyState
        compact
        icon="mail-unread-outline"
        title={t('account.reset.sentTitle')}
        message={t('account.reset.sentMessage', { email, minutes: RESET_CODE_MINUTES })}
      />

      <ServerForm submission={submission} submitLabel={t('account.reset.confirm')}>
        <Card>
          <FormField
            {...onNext(() => form.setFocus('password'))}
            control={form.control}
            name="code"
            label={t('account.reset.code', { digits: RESET_CODE_DIGITS })}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
          />
          <FormField
            {...NEW_PASSWORD_FIELD}
            control={form.control}
            name="password"
            label={t('account.reset.newPassword')}
            hint={t('account.passwordHint', { min: MIN_PASSWORD_LENGTH })}
            enterKeyHint="go"
            onSubmitEditing={submission.submit}
          />
        </Card>
      </ServerForm>
      <Notice message={resend.error} />
      <Button
        variant="link"
        label={t('account.reset.resend')}
        loading={resend.isRunning}
        onPress={resend.run}
      />
    </>
  );
}
