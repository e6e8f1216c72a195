import { useTranslation } from 'react-i18next';
import { NeedsServer } from '@/components/Connection/NeedsServer';
import { Button } from '@/components/ui/controls/Button';
import { Card } from '@/components/ui/layout/Card';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { EmptyState } from '@/components/ui/status/EmptyState';
import { Notice } from '@/components/ui/status/Notice';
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
