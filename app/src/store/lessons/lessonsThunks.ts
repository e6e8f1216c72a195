import type { Bot } from '@lorefinch/core';
import { withAccount, type AsyncThunk } from '../context';
import { deleteOnServer, saveOnServer } from '../serverWrites';
import { sync } from '../sync/syncThunks';

export const setPublished = (botId: string, published: boolean) =>
  saveOnServer('bots', (api) => api.lessons.setPublished(botId, published));

export const readLessonStats = (botId: string) =>
  withAccount(({ api }) => api.lessons.stats(botId));

export const countStudents = (lessons: Bot[]) =>
  withAccount(({ api }) =>
    Promise.all(lessons.map(async ({ id }) => (await api.lessons.stats(id)).students)),
  );

export const previewLesson = (code: string) => withAccount(({ api }) => api.lessons.preview(code));

export const joinLesson =
  (code: string): AsyncThunk<Bot> =>
  async (dispatch) => {
    const bot = await dispatch(saveOnServer('bots', (api) => api.lessons.join(code)));
    // Brings what the teacher has shared, and a returning student's history.
    void dispatch(sync());
    return bot;
  };

export const leaveLesson = (botId: string) =>
  deleteOnServer('bots', botId, (api) => api.lessons.leave(botId));
