import { expect, it } from 'vitest';
import { sit, storeArtefact } from './support/artefacts.ts';
import { startSite } from './support/site.ts';

const { learnerWithBot, clock } = await startSite();

async function learnerIn(timeZone, since) {
  clock.set(since);
  const { learner, bot } = await learnerWithBot({ timeZone });
  return {
    learner,
    bot,
    streak: async () => (await learner.read('/progress')).streak,
    /** Sends a message at each time, and returns the streak that came with each reply. */
    async chatAt(...instants) {
      const streaks = [];
      for (const instant of instants) {
        clock.set(instant);
        streaks.push((await learner.chat(bot, 'Why tides?')).body.streak.current);
      }
      return streaks;
    },
  };
}

it.each([
  {
    kind: 'a day of 25 hours once',
    zone: 'Europe/Lisbon',
    instants: [
      '2031-10-25T18:00+01:00',
      '2031-10-26T00:05+01:00',
      '2031-10-26T23:55Z',
      '2031-10-27T07:00Z',
    ],
    streaks: [1, 2, 2, 3],
  },
  {
    kind: 'a day of 23 hours once',
    zone: 'Europe/Berlin',
    instants: [
      '2031-03-29T23:55+01:00',
      '2031-03-30T00:05+01:00',
      '2031-03-30T23:55+02:00',
      '2031-03-31T00:05+02:00',
    ],
    streaks: [1, 2, 2, 3],
  },
  {
    kind: 'a day of 23 hours as a gap when it is missed',
    zone: 'Europe/Lisbon',
    instants: ['2031-03-29T23:55Z', '2031-03-31T00:05+01:00'],
    streaks: [1, 1],
  },
  {
    kind: 'neighbouring days, though two dates apart in UTC',
    zone: 'Pacific/Honolulu',
    instants: ['2031-05-06T06:00-10:00', '2031-05-07T23:00-10:00'],
    streaks: [1, 2],
  },
  {
    kind: 'both sides of a midnight',
    zone: 'Asia/Kathmandu',
    instants: ['2031-12-31T23:59+05:45', '2032-01-01T00:01+05:45'],
    streaks: [1, 2],
  },
])('counts $kind', async ({ zone, instants, streaks }) => {
  const { chatAt } = await learnerIn(zone, instants[0]);
  expect(await chatAt(...instants)).toEqual(streaks);
});

it('neither resets nor counts a day twice when a flight puts the date back', async () => {
  const { learner, chatAt, streak } = await learnerIn('Pacific/Auckland', '2031-06-02T09:00+12:00');
  await chatAt('2031-06-02T09:00+12:00', '2031-06-03T07:00+12:00');
  clock.set('2031-06-02T19:00-10:00');
  await learner.patch('/me', { timeZone: 'Pacific/Honolulu' });

  expect(await streak()).toEqual({ current: 2, longest: 2, lastStudyDate: '2031-06-03' });
  expect(
    await chatAt('2031-06-02T20:00-10:00', '2031-06-03T20:00-10:00', '2031-06-04T20:00-10:00'),
  ).toEqual([2, 2, 3]);
});

it('closes the gap when a quiz taken offline arrives after a later day', async () => {
  const { learner, bot, chatAt, streak } = await learnerIn('Asia/Dubai', '2031-07-11T10:00+04:00');
  const quiz = await storeArtefact(learner, bot, 'quiz');
  expect(await chatAt('2031-07-11T10:00+04:00', '2031-07-13T10:00+04:00')).toEqual([1, 1]);

  await sit(learner, quiz, [0, 0, 0, 0, 0], { finishedAt: '2031-07-12T01:00:00+04:00' });
  expect(await streak()).toEqual({ current: 3, longest: 3, lastStudyDate: '2031-07-13' });
});

it('shows 0 after a missed day, then starts again and keeps the longest', async () => {
  const { chatAt, streak } = await learnerIn('UTC', '2031-08-01T10:00Z');
  await chatAt('2031-08-01T10:00Z', '2031-08-02T10:00Z', '2031-08-03T10:00Z');
  clock.set('2031-08-05T00:00Z');
  expect(await streak()).toEqual({ current: 0, longest: 3, lastStudyDate: '2031-08-03' });

  await chatAt('2031-08-05T10:00Z');
  expect(await streak()).toEqual({ current: 1, longest: 3, lastStudyDate: '2031-08-05' });
});
