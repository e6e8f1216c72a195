import type { Bot, LessonPreview, LessonStats } from '@lorefinch/core';
import { changeBot, dropBot } from '../bots/botsThunks';
import { signedInAccount, type AsyncThunk } from '../context';
import { sync } from '../sync/syncThunks';

export const setPublished = (botId: string, published: boolean) =>
  changeBot((api) => api.lessons.setPublished(botId, published));

export const readLessonStats =
  (botId: string): AsyncThunk<LessonStats> =>
  async (_dispatch, _getState, context) =>
    signedInAccount(context).api.lessons.stats(botId);

export const previewLesson =
  (code: string): AsyncThunk<LessonPreview> =>
  async (_dispatch, _getState, context) =>
    signedInAccount(context).api.lessons.preview(code);

export const joinLesson =
  (code: string): AsyncThunk<Bot> =>
  async (dispatch) => {
    const bot = await dispatch(changeBot((api) => api.lessons.join(code)));
    // Brings what the teacher has shared, and a returning student's history.
    void dispatch(sync());
    return bot;
  };

export const leaveLesson = (botId: string) => dropBot(botId, (api) => api.lessons.leave(botId));

export const countStudents =
  (lessons: Bot[]): AsyncThunk<number[]> =>
  (dispatch) =>
    Promise.all(lessons.map(async ({ id }) => (await dispatch(readLessonStats(id))).students));
