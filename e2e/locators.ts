import type { Locator, Page } from '@playwright/test';

const named = (role: Parameters<Page['getByRole']>[0]) => (within: Page | Locator, name: string) =>
  within.getByRole(role, { name, exact: true });

export const button = named('button');
export const field = named('textbox');
export const heading = named('heading');
