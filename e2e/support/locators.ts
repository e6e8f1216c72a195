import type { Locator, Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

const byRole =
  (role: Role, { exact }: { exact: boolean }) =>
  (within: Page | Locator, name: string | RegExp) =>
    within.getByRole(role, { name, exact });

export const button = byRole('button', { exact: true });
export const field = byRole('textbox', { exact: true });
export const heading = byRole('heading', { exact: true });
export const figure = byRole('img', { exact: true });

// These may have a hint or a count after their name.
export const menuItem = byRole('menuitem', { exact: false });
export const radio = byRole('radio', { exact: false });
export const tab = byRole('tab', { exact: false });

export const listItems = (within: Page | Locator, name: string) =>
  within.getByRole('list', { name }).getByRole('listitem');

export const mapNodes = (page: Page) =>
  page.getByRole('group', { name: /arrow keys/i }).getByRole('button');
