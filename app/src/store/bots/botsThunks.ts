import type { Bot, BotInput, BotPatch, MemoryInput } from '@lorefinch/core';
import type { Api } from '@/services/api';
import { ignoreNotFound } from '@/services/failure';
import { commitAnswer } from '../commit';
import { signedInAccount, type AsyncThunk } from '../context';
import { selectWaiting } from '../outbox/outboxSlice';
import { sync } from '../sync/syncThunks';

/** The form keeps one `id` across its tries, so a lost answer can't make a second bot. */
export const createBot =
  (input: BotInput & { id: string }): AsyncThunk<Bot> =>
  async (dispatch, _, context) => {
    const account = signedInAccount(context);
    const bot = await account.api.bots.create(input);
    const fields = Object.keys(input) as (keyof BotInput)[];
    // An earlier try got through unanswered, and the form has been edited since.
    if (fields.some((field) => bot[field] !== input[field]))
      return dispatch(updateBot(bot.id, input));
    await dispatch(commitAnswer(account, { changed: { bots: [bot] } }));
    return bot;
  };

export const changeBot =
  (send: (api: Api) => Promise<Bot>): AsyncThunk<Bot> =>
  async (dispatch, _, context) => {
    const account = signedInAccount(context);
    const bot = await send(account.api);
    await dispatch(commitAnswer(account, { changed: { bots: [bot] } }));
    return bot;
  };

export const updateBot = (id: string, patch: BotPatch) =>
  changeBot((api) => api.bots.update(id, patch));

export const saveMemory = (id: string, input: MemoryInput) =>
  changeBot((api) => api.bots.saveMemory(id, input));

/** Takes a bot off this device, once the server has deleted it or let its member go. */
export const dropBot =
  (id: string, send: (api: Api) => Promise<unknown>): AsyncThunk =>
  async (dispatch, getState, context) => {
    const account = signedInAccount(context);
    // Work that still waits needs its bot to be accepted.
    if (selectWaiting(getState()).length > 0) await dispatch(sync());
    await send(account.api).catch(ignoreNotFound);
    await dispatch(commitAnswer(account, { deleted: [{ kind: 'bots', id }] }));
    void dispatch(sync());
  };

export const deleteBot = (id: string) => dropBot(id, (api) => api.bots.remove(id));
