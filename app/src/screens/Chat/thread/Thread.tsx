import type { Bot } from '@lorefinch/core';
import { useEffect, useMemo, type RefObject } from 'react';
import { Loading } from '@/components/ui/status/Loading';
import { selectExchanges } from '@/store/chat/exchanges';
import { selectThread } from '@/store/chat/threadsSlice';
import { loadMessages } from '@/store/chat/threadThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { ComposerHandle } from '../composer/Composer';
import { Greeting } from './Greeting';
import { ThreadList } from './ThreadList';
import { ThreadRow } from './ThreadRow';
import { keyOfRow, rowsOf } from './threadRows';
import { ThreadSkeleton } from './ThreadSkeleton';
import { useMessageJump } from './useMessageJump';

interface ThreadProps {
  bot: Bot;
  /** The message to jump to. */
  messageId: string | undefined;
  composer: RefObject<ComposerHandle | null>;
}

export function Thread({ bot, messageId, composer }: ThreadProps) {
  const dispatch = useAppDispatch();
  const { isOpen, hasOlder } = useAppSelector((state) => selectThread(state, bot.id));
  const exchanges = useAppSelector((state) => selectExchanges(state, bot.id));
  const rows = useMemo(() => rowsOf(exchanges, hasOlder), [exchanges, hasOlder]);
  const jump = useMessageJump(bot.id, messageId);
  const highlightedKey = jump.isFresh ? jump.rowKey : undefined;

  useEffect(() => {
    if (!isOpen) void dispatch(loadMessages(bot.id));
  }, [dispatch, bot.id, isOpen]);

  if (!isOpen || jump.isPending) {
    return (
      <Loading>
        <ThreadSkeleton />
      </Loading>
    );
  }
  if (rows.length === 0) return <Greeting bot={bot} />;
  return (
    <ThreadList
      // A jump opens the list afresh at its row, so the rows between are never laid out.
      key={jump.count}
      rows={rows}
      startKey={jump.rowKey}
      onStartReached={() => void dispatch(loadMessages(bot.id))}
      renderRow={(row) => (
        <ThreadRow
          {...row}
          botId={bot.id}
          botStyle={bot.style}
          composer={composer}
          isHighlighted={keyOfRow(row) === highlightedKey}
        />
      )}
    />
  );
}
