import { yupResolver } from '@hookform/resolvers/yup';
import {
  MIN_PASSWORD_LENGTH,
  RESET_CODE_DIGITS,
  RESET_CODE_MINUTES,
  resetConfirmSchema,
} from '@lorefinch/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { NEW_PASSWORD_FIELD } from '@/components/credentialFields';
import { EmptyState } from '@/components/EmptyState';
import { FormField, onNext } from '@/components/FormField';
import { NeedsServer } from '@/components/NeedsServer';
import { Notice } from '@/components/Notice';
import { useToast } from '@/components/Toast';
import { useAction } from '@/hooks/useAction';
import { useSubmit } from '@/hooks/useSubmit';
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
  const { submit, isSubmitting, error } = useSubmit(form, (values) =>
    dispatch(resetPassword(values)),
  );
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

      <NeedsServer />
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
          onSubmitEditing={submit}
        />
      </Card>
      <Notice message={error ?? resend.error} />
      <Button label={t('account.reset.confirm')} loading={isSubmitting} onPress={submit} />
      <Button
        variant="link"
        label={t('account.reset.resend')}
        loading={resend.isRunning}
        onPress={resend.run}
      />
    </>
  );
}
