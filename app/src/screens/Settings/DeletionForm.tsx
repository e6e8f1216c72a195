import { yupResolver } from '@hookform/resolvers/yup';
import { accountDeletionSchema } from '@lorefinch/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PASSWORD_FIELD } from '@/components/Account/credentialFields';
import { ServerForm } from '@/components/Connection/ServerForm';
import { FactsCard } from '@/components/ui/content/FactsCard';
import { FormField } from '@/components/ui/fields/FormField';
import { Card } from '@/components/ui/layout/Card';
import { Notice } from '@/components/ui/status/Notice';
import { useSubmit } from '@/hooks/useSubmit';
import { useToast } from '@/hooks/useToast';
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
  const submission = useSubmit(form, async (values) => {
    await dispatch(deleteAccount(values));
    showToast({ message: t('settings.deletion.done') });
  });

  return (
    <ServerForm destructive submission={submission} submitLabel={t('settings.deletion.confirm')}>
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
    </ServerForm>
  );
}
