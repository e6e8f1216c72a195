import type { Message } from '@lorefinch/core';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { deletedIds } from '@/services/records';
import { accountOpened, changesApplied } from '../events';

/** The newest part of a chat. Until the chat is opened, that is its last message alone. */
interface Thread {
  /** Newest first, with no gaps. */
  messages: Message[];
  isOpen: boolean;
  hasOlder: boolean;
}

type Threads = Partial<Record<string, Thread>>;

const UNOPENED: Thread = { messages: [], isOpen: false, hasOlder: true };
/** A first sync that brings more of an open chat than this leaves the rest to be paged in. */
const MAX_OLDER_ARRIVALS = 40;

function merged(held: Message[], arrived: Message[]): Message[] {
  const byId = new Map([...held, ...arrived].map((message) => [message.id, message]));
  return [...byId.values()].sort((a, b) => b.seq - a.seq);
}

function withArrivals(thread: Thread, arrived: Message[]): Thread {
  const messages = merged(thread.messages, arrived);
  if (!thread.isOpen) return { ...thread, messages: messages.slice(0, 1) };
  const oldestHeld = thread.messages.at(-1)?.seq ?? Infinity;
  const inWindow = messages.filter(({ seq }) => seq >= oldestHeld).length;
  const length = inWindow + (thread.hasOlder ? 0 : MAX_OLDER_ARRIVALS);
  return {
    isOpen: true,
    messages: messages.slice(0, length),
    hasOlder: thread.hasOlder || messages.length > length,
  };
}

function withMessages(threads: Threads, arrived: Message[] = []): Threads {
  const next = { ...threads };
  for (const botId of new Set(arrived.map((message) => message.botId))) {
    next[botId] = withArrivals(
      next[botId] ?? UNOPENED,
      arrived.filter((message) => message.botId === botId),
    );
  }
  return next;
}

function without(threads: Threads, messageIds: string[]): Threads {
  if (messageIds.length === 0) return threads;
  const next = { ...threads };
  for (const [botId, thread = UNOPENED] of Object.entries(threads)) {
    const messages = thread.messages.filter(({ id }) => !messageIds.includes(id));
    if (messages.length < thread.messages.length) next[botId] = { ...thread, messages };
  }
  return next;
}

const initialState: Threads = {};

export const threadsSlice = createSlice({
  name: 'threads',
  initialState,
  reducers: {
    pageLoaded(
      state,
      { payload }: PayloadAction<{ botId: string; messages: Message[]; hasOlder: boolean }>,
    ) {
      const held = original(state)[payload.botId]?.messages ?? [];
      state[payload.botId] = {
        // A message that is held stays the same object, so that what shows it isn't drawn again.
        messages: merged(payload.messages, held),
        isOpen: true,
        hasOlder: payload.hasOlder,
      };
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountOpened, (_, { payload }) => withMessages({}, payload.records.messages))
      .addCase(changesApplied, (state, { payload }) => {
        if (!payload.changed?.messages?.length && !payload.deleted?.length) return state;
        const next = withMessages(
          without(original(state), deletedIds(payload, 'messages')),
          payload.changed?.messages,
        );
        for (const botId of deletedIds(payload, 'bots')) next[botId] = undefined;
        return next;
      }),
  selectors: {
    selectThread: (state, botId: string) => state[botId] ?? UNOPENED,
  },
});

export const { pageLoaded } = threadsSlice.actions;
export const { selectThread } = threadsSlice.selectors;
