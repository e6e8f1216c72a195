import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/status/EmptyState';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** Leads to a quiz with this bot or, where there is none, to making one. */
export function NoQuizzes({ botId }: { botId: string | undefined }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <EmptyState
      icon="stats-chart"
      title={t('progress.empty.title')}
      message={t('progress.empty.message')}
    >
      <Button
        small
        label={t(botId ? 'progress.empty.start' : 'progress.empty.create')}
        onPress={() =>
          botId
            ? navigation.navigate('Chat', { botId, quizOn: '' })
            : navigation.navigate('BotEditor')
        }
      />
    </EmptyState>
  );
}
