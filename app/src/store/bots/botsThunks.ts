import type { Bot, BotInput, BotPatch, MemoryInput } from '@lorefinch/core';
import { commitAnswer } from '../commit';
import { signedInAccount, type AsyncThunk } from '../context';
import { deleteOnServer, saveOnServer } from '../serverWrites';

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

export const updateBot = (id: string, patch: BotPatch) =>
  saveOnServer('bots', (api) => api.bots.update(id, patch));

export const saveMemory = (id: string, input: MemoryInput) =>
  saveOnServer('bots', (api) => api.bots.saveMemory(id, input));

export const deleteBot = (id: string) => deleteOnServer('bots', id, (api) => api.bots.remove(id));
