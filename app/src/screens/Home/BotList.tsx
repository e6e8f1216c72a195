import { matchesSearch, type Bot } from '@lorefinch/core';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { BotMenu } from '@/components/Bots/BotMenu';
import { Chip } from '@/components/ui/controls/Chip';
import { SearchField } from '@/components/ui/fields/SearchField';
import { EmptyState } from '@/components/ui/status/EmptyState';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useAppDispatch } from '@/store/hooks';
import { sync } from '@/store/sync/syncThunks';
import { space } from '@/theme';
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
  const paddingBottom = useBottomInset() + space.lg;
  const refresh = useAction(() => dispatch(sync()));

  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const matches = useMemo(
    () => bots.filter((bot) => matchesSearch(`${bot.name} ${bot.subject} ${bot.level}`, query)),
    [bots, query],
  );

  const [menu, setMenu] = useState<{ bot: Bot; visible: boolean }>();
  const showMenu = useCallback((bot: Bot) => setMenu({ bot, visible: true }), []);

  return (
    <>
      <View style={styles.search}>
        <View style={styles.searchField}>
          <SearchField label={t('home.search')} value={typed} onChangeText={setTyped} />
        </View>
        <Chip
          icon="key-outline"
          label={t('join.open')}
          onPress={() => navigation.navigate('Join')}
        />
      </View>
      <FlatList
        role="list"
        aria-label={t('home.title')}
        data={matches}
        renderItem={({ item, index }) => (
          <BotRow
            bot={item}
            isFirst={index === 0}
            isLast={index === matches.length - 1}
            isOpen={item.id === openBotId}
            onOpen={onOpen}
            onMenu={showMenu}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('home.noMatch.title')}
            message={t('home.noMatch.message')}
          />
        }
        windowSize={SCREENS_OF_ROWS_KEPT}
        refreshing={refresh.isRunning}
        onRefresh={refresh.run}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, { paddingBottom }]}
      />
      {menu && (
        <BotMenu
          {...menu}
          onClose={() => setMenu({ ...menu, visible: false })}
          onDeleted={() => onDeleted?.(menu.bot.id)}
        />
      )}
    </>
  );
}
