import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { NeedsServer } from '@/components/NeedsServer';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import type { AppScreenProps } from '@/navigation/types';
import { CodeField } from './CodeField';
import { Confirmation } from './Confirmation';
import { useCodeForm } from './useCodeForm';

function JoinSteps({ linkedCode, onClose }: { linkedCode?: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { form, found, forget, rejectCode, submit, isSubmitting, error } = useCodeForm(linkedCode);

  if (found) return <Confirmation {...found} onBack={forget} onCodeGone={rejectCode} />;
  return (
    <Screen narrow header={<Header title={t('join.title')} backKind="close" onBack={onClose} />}>
      <EmptyState
        compact
        icon="key-outline"
        title={t('join.prompt.title')}
        message={t('join.prompt.message')}
      />
      <NeedsServer to="join" />
      <Card>
        <CodeField control={form.control} onSubmit={submit} />
      </Card>
      <Notice message={error} />
      <Button label={t('join.find')} loading={isSubmitting} onPress={submit} />
    </Screen>
  );
}

export function JoinScreen({ route, navigation }: AppScreenProps<'Join'>) {
  const code = route.params?.code;
  // A second link starts afresh.
  return <JoinSteps key={code} linkedCode={code} onClose={() => navigation.goBack()} />;
}
