import { matchesSearch, type Bot } from '@lorefinch/core';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';
import { BotMenu } from '@/components/Bots/BotMenu';
import { Chip } from '@/components/ui/controls/Chip';
import { SearchField } from '@/components/ui/fields/SearchField';
import { List } from '@/components/ui/layout/List';
import { EmptyState } from '@/components/ui/status/EmptyState';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useItemMenu } from '@/hooks/useItemMenu';
import { useAppDispatch } from '@/store/hooks';
import { sync } from '@/store/sync/syncThunks';
import { BotRow } from './BotRow';
import { useStyles } from './Home.styles';

const SCREENS_OF_ROWS_KEPT = 5;

export interface BotListProps {
  bots: Bot[];
  /** The bot that is open beside the list. */
  openBotId?: string;
  onOpen: (botId: string) => void;
  onDeleted?: (botId: string) => void;
}

export function BotList({ bots, openBotId, onOpen, onDeleted }: BotListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const refresh = useAction(() => dispatch(sync()));

  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const matches = useMemo(
    () => bots.filter((bot) => matchesSearch(`${bot.name} ${bot.subject} ${bot.level}`, query)),
    [bots, query],
  );

  const menu = useItemMenu<Bot>();
  const { item: menuBot } = menu;

  return (
    <>
      <View style={styles.search}>
        <View style={styles.searchField}>
          <SearchField label={t('home.search')} value={typed} onChangeText={setTyped} />
        </View>
        {!typed && (
          <Chip
            icon="key-outline"
            label={t('join.open')}
            onPress={() => navigation.navigate('Join')}
          />
        )}
      </View>
      <List
        label={t('home.title')}
        data={matches}
        renderItem={({ item, index }) => (
          <BotRow
            bot={item}
            isFirst={index === 0}
            isLast={index === matches.length - 1}
            isOpen={item.id === openBotId}
            onOpen={onOpen}
            onMenu={menu.open}
          />
        )}
        empty={
          <EmptyState
            icon="search"
            title={t('home.noMatch.title')}
            message={t('home.noMatch.message')}
          />
        }
        windowSize={SCREENS_OF_ROWS_KEPT}
        refreshControl={<RefreshControl refreshing={refresh.isRunning} onRefresh={refresh.run} />}
      />
      {menuBot && (
        <BotMenu {...menu.props} bot={menuBot} onDeleted={() => onDeleted?.(menuBot.id)} />
      )}
    </>
  );
}
