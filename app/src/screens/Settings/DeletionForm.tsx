import { yupResolver } from '@hookform/resolvers/yup';
import { accountDeletionSchema } from '@lorefinch/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { PASSWORD_FIELD } from '@/components/credentialFields';
import { FormField } from '@/components/FormField';
import { FactsCard } from '@/components/Lessons/FactsCard';
import { NeedsServer } from '@/components/NeedsServer';
import { Notice } from '@/components/Notice';
import { useToast } from '@/components/Toast';
import { useSubmit } from '@/hooks/useSubmit';
import { useAppDispatch } from '@/store/hooks';
import { deleteAccount } from '@/store/session/sessionThunks';
import { useClassesLost } from './useClassesLost';

export function DeletionForm() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const classes = useClassesLost();
  const form = useForm({
    resolver: yupResolver(accountDeletionSchema),
    defaultValues: { password: '' },
  });
  const { submit, isSubmitting, error } = useSubmit(form, async (values) => {
    await dispatch(deleteAccount(values));
    showToast({ message: t('settings.deletion.done') });
  });

  return (
    <>
      <NeedsServer />
      <FactsCard
        title={t('settings.deletion.lost')}
        facts={[
          { icon: 'chatbubbles-outline', text: t('settings.deletion.bots') },
          { icon: 'stats-chart-outline', text: t('settings.deletion.progress') },
          ...(classes ? [{ icon: 'people-outline', text: classes } as const] : []),
        ]}
      />
      <Notice kind="info" message={t('settings.deletion.exportFirst')} />
      <Card>
        <FormField
          {...PASSWORD_FIELD}
          control={form.control}
          name="password"
          label={t('account.password')}
        />
      </Card>
      <Notice message={error} />
      <Button
        variant="danger"
        label={t('settings.deletion.confirm')}
        loading={isSubmitting}
        onPress={submit}
      />
    </>
  );
}
