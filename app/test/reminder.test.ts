import { reviewItemId } from '@lorefinch/core/schedule';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { i18n } from '@/i18n/config';
import { reminders } from '@/services/reminders';
import { reminderTimeChosen, selectReminderTime } from '@/store/preferences/preferencesSlice';
import { isReviewDue, setReminder } from '@/store/reminder/reminderThunks';
import { dateOfTime, timeOfDate } from '@/store/reminder/reminderTime';
import { watchReminder } from '@/store/reminder/watchReminder';
import { deleteAccount, signOut } from '@/store/session/sessionThunks';
import { sync } from '@/store/sync/syncThunks';
import { learnerOnDevice, stack } from './support/device.ts';
import { phone } from './support/notifications.ts';

vi.mock('expo-notifications', () => import('./support/notifications.ts'));
vi.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB' }] }));

const DAY_MS = 86_400_000;

let account, bot, device, stopWatching;
const watch = () => (stopWatching = device.start(watchReminder(device.store)));
const scheduled = () => [...phone.scheduled.values()];

beforeEach(async () => {
  phone.reset();
  ({ account, bot, device } = await learnerOnDevice());
  watch();
});
afterEach(() => stopWatching());

it('has one daily reminder after three saves and a restart, and asks only on saving', async () => {
  expect(phone.timesAsked).toBe(0);
  for (const time of ['07:15', '21:00', '00:05']) await device.run(setReminder(time));
  const before = scheduled()[0];

  stopWatching();
  await device.restart();
  expect(device.select(selectReminderTime)).toBe('00:05');
  watch();
  await device.untilIdle();

  expect(scheduled()[0]).not.toBe(before);
  expect(scheduled()).toMatchObject([{ trigger: { type: 'daily', hour: 0, minute: 5 } }]);
  expect([...phone.channels]).toEqual([before.trigger.channelId]);
  expect(phone.timesAsked).toBe(3);
});

it('stays off when the permission is refused', async () => {
  phone.grants = false;
  expect(await device.run(setReminder('18:00'))).toBe(false);
  expect(device.select(selectReminderTime)).toBeNull();
  expect(scheduled()).toEqual([]);
});

it.each([
  ['turning it off', () => reminderTimeChosen(null)],
  ['signing out', signOut],
  ['deleting the account', () => deleteAccount({ password: account.password })],
])('is cancelled by %s', async (_, action) => {
  await device.run(setReminder('18:00'));
  expect(scheduled()).toHaveLength(1);
  await device.run(action());
  expect(scheduled()).toEqual([]);
});

it('is renewed on a return to the app, and in a new language', async ({ onTestFinished }) => {
  await device.run(setReminder('18:00'));
  phone.scheduled.clear();
  device.system.emit('foreground');
  await device.untilIdle();
  expect(scheduled()).toHaveLength(1);

  onTestFinished(() => void i18n.changeLanguage('en'));
  i18n.addResource('eo', 'translation', 'reminder.notification.title', 'Saluton');
  await i18n.changeLanguage('eo');
  await device.untilIdle();
  expect(scheduled()).toMatchObject([{ content: { title: 'Saluton' } }]);
});

it('answers each tap once, also the one that launched the app', async () => {
  await device.run(setReminder('18:00'));
  const onTap = vi.fn();
  phone.tap();
  reminders.onTap(onTap)();
  const stop = reminders.onTap(onTap);
  expect(onTap).toHaveBeenCalledTimes(1);
  phone.tap();
  stop();
  expect(onTap).toHaveBeenCalledTimes(2);
});

it('leads to the review only when something is due', async () => {
  expect(await device.run(isReviewDue())).toBe(false);
  const cards = ['Lima', 'Oslo', 'Accra', 'Hanoi', 'Quito'].map((front) => ({
    front,
    back: 'A capital',
  }));
  const deck = { botId: bot.id, type: 'flashcards', title: 'Cities', payload: { cards } };
  stack.clock.advance(-3 * DAY_MS);
  const { id, payload } = await account.call('POST', '/artefacts', deck);
  await account.call('POST', '/reviews', {
    itemId: reviewItemId(id, payload.cards[0].id),
    artefactId: id,
    rating: 'again',
    reviewedAt: stack.clock.now(),
  });
  stack.clock.reset();
  await device.run(sync());
  expect(await device.run(isReviewDue())).toBe(true);
});

it.each(['00:00', '02:30', '23:59'])('gets %s back from the picker’s date', (time) => {
  expect(timeOfDate(dateOfTime(time))).toBe(time);
});
