import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ReleaseOffer } from '@/components/Connection/NewRelease';
import { Button } from '@/components/ui/controls/Button';
import { Screen } from '@/components/ui/layout/Screen';
import { EmptyState } from '@/components/ui/status/EmptyState';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHasSidebar } from '@/hooks/useHasSidebar';
import { Emblem } from './Emblem';
import { HomePane } from './HomePane';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasSidebar = useHasSidebar();
  const openChat = useCallback(
    (botId: string) => navigation.navigate('Chat', { botId }),
    [navigation],
  );

  if (!hasSidebar) return <HomePane news={<ReleaseOffer />} onOpen={openChat} />;
  return (
    <Screen header={<ReleaseOffer />}>
      <EmptyState
        icon={<Emblem />}
        title={t('home.choose.title')}
        message={t('home.choose.message')}
      >
        <Button
          small
          variant="tint"
          icon="add"
          label={t('home.choose.create')}
          onPress={() => navigation.navigate('BotEditor')}
        />
      </EmptyState>
    </Screen>
  );
}
