import { button } from './locators.ts';

export const composer = (page) => page.getByRole('textbox', { name: 'Message' });
export const thread = (page) => page.getByRole('log', { name: 'Messages' });

export async function send(page, text) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}
