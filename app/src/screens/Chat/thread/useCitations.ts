import type { Citation } from '@lorefinch/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectThread } from '@/store/chat/threadsSlice';
import { useAppSelector } from '@/store/hooks';

const NONE: Citation[] = [];

const selectByMessage = createSelector(
  [selectThread],
  ({ messages }) => new Map(messages.map(({ id, citations }) => [id, citations])),
);

export const useCitations = (botId: string, replyId = '') =>
  useAppSelector((state) => selectByMessage(state, botId).get(replyId) ?? NONE);
