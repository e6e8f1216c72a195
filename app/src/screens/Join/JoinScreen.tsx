import { useTranslation } from 'react-i18next';
import { ServerForm } from '@/components/Connection/ServerForm';
import { Card } from '@/components/ui/layout/Card';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { EmptyState } from '@/components/ui/status/EmptyState';
import type { AppScreenProps } from '@/navigation/types';
import { CodeField } from './CodeField';
import { Confirmation } from './Confirmation';
import { useCodeForm } from './useCodeForm';

interface JoinStepsProps {
  linkedCode?: string;
  onJoined: (botId: string) => void;
  onClose: () => void;
}

function JoinSteps({ linkedCode, onJoined, onClose }: JoinStepsProps) {
  const { t } = useTranslation();
  const { form, found, forget, rejectCode, submission } = useCodeForm(linkedCode);

  if (found) {
    return <Confirmation {...found} onBack={forget} onJoined={onJoined} onCodeGone={rejectCode} />;
  }
  return (
    <Screen narrow header={<Header title={t('join.title')} backKind="close" onBack={onClose} />}>
      <EmptyState
        compact
        icon="key-outline"
        title={t('join.prompt.title')}
        message={t('join.prompt.message')}
      />
      <ServerForm to="join" submission={submission} submitLabel={t('join.find')}>
        <Card>
          <CodeField control={form.control} onSubmit={submission.submit} />
        </Card>
      </ServerForm>
    </Screen>
  );
}

export function JoinScreen({ route, navigation }: AppScreenProps<'Join'>) {
  const code = route.params?.code;
  // A second link starts afresh.
  return (
    <JoinSteps
      key={code}
      linkedCode={code}
      onJoined={(botId) => navigation.popTo('Chat', { botId })}
      onClose={() => navigation.goBack()}
    />
  );
}
