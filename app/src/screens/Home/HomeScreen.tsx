import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ReleaseOffer } from '@/components/NewRelease';
import { Screen } from '@/components/Screen';
import { useHasSidebar } from '@/hooks/useHasSidebar';
import { useAppNavigation } from '@/navigation/useAppNavigation';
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
