import type { Bot } from '@lorefinch/core';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type NativeScrollEvent } from 'react-native';
import { selectExchanges } from '@/store/chat/exchanges';
import { selectThread } from '@/store/chat/threadsSlice';
import { loadMessages } from '@/store/chat/threadThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useStyles } from './Chat.styles';
import { ExchangeRow } from './ExchangeRow';
import { Greeting } from './Greeting';
import { ThreadSkeleton } from './ThreadSkeleton';

const NEAR_EDGE = 48;

export function Thread({ bot }: { bot: Bot }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector((state) => selectThread(state, bot.id).isOpen);
  const exchanges = useAppSelector((state) => selectExchanges(state, bot.id));
  const list = useRef<ScrollView>(null);
  const isFollowing = useRef(true);
  const isLive = exchanges.at(-1)?.state === 'live';

  useEffect(() => void dispatch(loadMessages(bot.id)), [dispatch, bot.id]);
  useEffect(() => {
    if (isLive) isFollowing.current = true;
  }, [isLive]);

  const onScroll = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) => {
    isFollowing.current =
      contentSize.height - layoutMeasurement.height - contentOffset.y < NEAR_EDGE;
    if (contentOffset.y < NEAR_EDGE) void dispatch(loadMessages(bot.id));
  };

  if (!isOpen) return <ThreadSkeleton />;
  if (exchanges.length === 0) return <Greeting bot={bot} />;
  return (
    <ScrollView
      ref={list}
      role="log"
      aria-label={t('chat.thread')}
      aria-busy={isLive}
      contentContainerStyle={styles.thread}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ minIndexForVisible: 0 }}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent)}
      onContentSizeChange={() => {
        if (isFollowing.current) list.current?.scrollToEnd({ animated: false });
      }}
    >
      {exchanges.map((exchange) => (
        <ExchangeRow key={exchange.id} botId={bot.id} {...exchange} />
      ))}
    </ScrollView>
  );
}
