import { choose } from './support/actions.ts';
import { composer, openChat } from './support/chat.ts';
import { expect, signIn, test } from './support/index.ts';
import { button, field, figure, heading, menuItem, radio } from './support/locators.ts';

test('a loosely typed code joins a lesson, which stays when unpublished until it is left', async ({
  page,
  otherDevice: student,
  account,
  createAccount,
}) => {
  const teacher = await createAccount({ role: 'teacher' });
  const bot = await teacher.createBot({ name: 'Titration' });
  const { joinCode: code } = await teacher.call('POST', `/bots/${bot.id}/publish`);
  await signIn(student, account);

  await button(student, 'Join with code').click();
  await field(student, 'Join code').fill('OOO111');
  await button(student, 'Find lesson').click();
  await expect(student.getByRole('alert')).toContainText('Code not found');
  await field(student, 'Join code').fill(` ${code.slice(0, 3)}-${code.slice(3)}`.toLowerCase());
  await button(student, 'Find lesson').click();
  await expect(heading(student, 'Your teacher can’t see')).toBeVisible();
  await button(student, 'Join lesson').click();
  await button(student, 'Options for Titration').click();

  await page.goto(`bots/${bot.id}/lesson`);
  await signIn(page, teacher);
  await button(page, 'Unpublish').click();
  await button(page.getByRole('dialog'), 'Unpublish').click();
  await expect(button(page, 'Publish with a new code')).toBeVisible();
  await expect(figure(page, 'Student: 1')).toBeVisible();
  await button(page, 'Back').click();
  await choose(page, 'Options for Titration', 'Delete bot');
  await expect(page.getByText('1 student loses this lesson')).toBeVisible();

  await menuItem(student, 'Leave lesson').click();
  await button(student, 'Leave').click();
  await expect(button(student, 'Create your first study bot')).toBeVisible();
  expect(await teacher.call('GET', `/bots/${bot.id}/stats`)).toMatchObject({ students: 0 });
});

test('a join link outlasts signing up, and its teacher stays a teacher', async ({
  page,
  otherDevice: student,
  createAccount,
}) => {
  const teacher = await createAccount({ role: 'teacher' });
  const bot = await teacher.createBot({ name: 'Titration' });
  await teacher.call('POST', `/bots/${bot.id}/publish`);
  await page.goto(`bots/${bot.id}/lesson`);
  await signIn(page, teacher);
  await button(page, 'QR code').click();

  await student.goto(await page.getByText('/join/').textContent());
  await expect(student.getByText('You’re invited to a lesson')).toBeVisible();
  await field(student, 'E-mail').fill(`${crypto.randomUUID()}@example.com`);
  await field(student, 'Password').fill('burette and pipette');
  await button(student, 'Create account').click();
  await radio(student, 'I’m learning').click();
  await button(student, 'Continue').click();
  await expect(heading(student, 'Titration')).toBeVisible();
  await button(student, 'Join lesson').click();
  await expect(composer(student)).toBeVisible();

  await page.goto('settings');
  await button(page, 'Role Teacher').click();
  await radio(page, 'I’m learning').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Unpublish it first');
});

test('a chat that lies under a trial of itself follows its draft', async ({
  page,
  createAccount,
}) => {
  const teacher = await createAccount({ role: 'teacher' });
  await openChat(page, teacher, await teacher.createBot({ name: 'Titration' }));
  await composer(page).fill('What is a');
  await choose(page, 'Options for Titration', 'Edit bot');
  await page.getByText('Saves the bot, so you can try it').click();
  await button(page, 'Try it first').click();
  await expect(composer(page)).toHaveValue('What is a');
  await composer(page).fill('Why swirl?');

  await button(page, /trying it out/).click();
  await expect(button(page, 'Try it first')).toBeVisible();
  await button(page, 'Back').click();
  await expect(composer(page)).toHaveValue('Why swirl?');
  await expect(button(page, /trying it out/)).toBeHidden();
  await choose(page, 'Options for Titration', 'Share with your class');
  await expect(button(page, 'Publish')).toBeVisible();
});
