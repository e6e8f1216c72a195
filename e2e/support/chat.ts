import { DAILY_AI_CALLS, type Bot } from '@lorefinch/core';
import type { Account } from '@lorefinch/dev-server/client';
import type { Page } from '@playwright/test';
import { signIn } from './browser.ts';
import { button, field } from './locators.ts';

/** The message that a search or a link has just led to. */
export const HIGHLIGHTED = '[role=log] [aria-current=true]';

export const composer = (page: Page) => field(page, 'Message');
export const thread = (page: Page) => page.getByRole('log', { name: 'Messages' });

/** Signs in at the chat of a bot, which by default is a new one. */
export async function openChat(page: Page, account: Account, bot?: Pick<Bot, 'id'>) {
  const { id } = bot ?? (await account.createBot());
  await page.goto(`bots/${id}`);
  await signIn(page, account);
  await composer(page).waitFor();
}

export async function send(page: Page, text: string) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

/** Uses a free account's AI calls for today, as another of its devices would. */
export async function spendCalls(account: Account, bot: Bot, { leaving = 0 } = {}) {
  for (let left: number = DAILY_AI_CALLS.free; left > leaving; left -= 1) {
    await account.chat(bot, 'Is that so?');
  }
}
