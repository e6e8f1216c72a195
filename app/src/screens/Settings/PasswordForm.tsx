import { yupResolver } from '@hookform/resolvers/yup';
import { MIN_PASSWORD_LENGTH, passwordChangeSchema } from '@lorefinch/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NEW_PASSWORD_FIELD, PASSWORD_FIELD } from '@/components/Account/credentialFields';
import { ServerForm } from '@/components/Connection/ServerForm';
import { PrivacyLine } from '@/components/ui/content/PrivacyLine';
import { FormField, onNext } from '@/components/ui/fields/FormField';
import { Card } from '@/components/ui/layout/Card';
import { useSubmit } from '@/hooks/useSubmit';
import { useToast } from '@/hooks/useToast';
import { useAppDispatch } from '@/store/hooks';
import { changePassword } from '@/store/session/sessionThunks';

export function PasswordForm({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const form = useForm({
    resolver: yupResolver(passwordChangeSchema),
    defaultValues: { password: '', newPassword: '' },
  });
  const submission = useSubmit(form, async (values) => {
    await dispatch(changePassword(values));
    onDone();
    showToast({ message: t('settings.password.done') });
  });

  return (
    <ServerForm to="save" submission={submission} submitLabel={t('common.save')}>
      <Card>
        <FormField
          {...PASSWORD_FIELD}
          {...onNext(() => form.setFocus('newPassword'))}
          control={form.control}
          name="password"
          label={t('settings.password.current')}
          autoFocus
        />
        <FormField
          {...NEW_PASSWORD_FIELD}
          control={form.control}
          name="newPassword"
          label={t('account.reset.newPassword')}
          hint={t('account.passwordHint', { min: MIN_PASSWORD_LENGTH })}
          enterKeyHint="done"
          onSubmitEditing={submission.submit}
        />
      </Card>
      <PrivacyLine message={t('settings.password.otherDevices')} />
    </ServerForm>
  );
}
