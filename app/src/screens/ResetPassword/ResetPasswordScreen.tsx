import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import type { AuthScreenProps } from '@/navigation/types';
import { NewPasswordForm } from './NewPasswordForm';
import { RequestCodeForm } from './RequestCodeForm';

export function ResetPasswordScreen({ route, navigation }: AuthScreenProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const [{ email, isSent }, setRequest] = useState({
    email: route.params?.email ?? '',
    isSent: false,
  });
  const goBack = () => (isSent ? setRequest({ email, isSent: false }) : navigation.goBack());

  return (
    <Screen narrow header={<Header title={t('account.reset.title')} onBack={goBack} />}>
      {isSent ? (
        <NewPasswordForm email={email} />
      ) : (
        <RequestCodeForm email={email} onSent={(to) => setRequest({ email: to, isSent: true })} />
      )}
    </Screen>
  );
}
