import { TIMED_OUT } from '@lorefinch/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newRun, placeOf, stepRun } from './runMachine';

const start = (timerSec) =>
  newRun({ id: 'quiz', botId: 'bot', attemptId: 'attempt', timerSec, questionIndexes: null });
const act = (run, type, now, answer = 0) =>
  stepRun(run, { type, place: placeOf(run), answer }, now);
const play = (timerSec, ...steps) =>
  steps.reduce((run, [second, type]) => act(run, type, second * 1000), start(timerSec));

test('a reload keeps the deadline', () => {
  const run = play(30, [0, 'shown'], [20, 'shown'], [22, 'answered']);
  expect(run).toMatchObject({ spentMs: 22_000, phase: { leftMs: 8_000 } });
});

test('an hour away costs one question, and is not time taken', () => {
  const away = [
    [0, 'shown'],
    [5, 'hidden'],
    [3600, 'shown'],
  ];
  expect(play(30, ...away, [3603, 'continued'], [3700, 'shown'])).toMatchObject({
    answers: [TIMED_OUT],
    spentMs: 5_000,
    phase: { deadline: 3_730_000 },
  });
  expect(play(null, ...away, [3602, 'answered'])).toMatchObject({ answers: [0], spentMs: 7_000 });
  expect(play(null, [0, 'shown'], [3600, 'shown'], [3602, 'answered']).spentMs).toBe(2_000);
});

test('an answer at the deadline is too late', () => {
  expect(play(30, [0, 'shown'], [30, 'answered']).answers).toEqual([TIMED_OUT]);
});

const anyStep = fc.record({
  type: fc.constantFrom('shown', 'hidden', 'answered', 'continued', 'expired'),
  answer: fc.nat(3),
  afterMs: fc.oneof(fc.nat(20_000), fc.nat(4_000_000)),
});

function forEveryStep(check) {
  const timers = fc.constantFrom(null, 30, 120);
  fc.assert(
    fc.property(timers, fc.array(anyStep, { minLength: 30 }), (timerSec, steps) => {
      let before = start(timerSec);
      let now = 0;
      for (const { type, answer, afterMs } of steps) {
        now += afterMs;
        const event = { type, answer, place: placeOf(before) };
        const after = stepRun(before, event, now);
        check({ before, event, after, now });
        before = JSON.parse(JSON.stringify(after));
      }
    }),
  );
}

test('answers are only added, one at a time, to a question that was shown', () =>
  forEveryStep(({ before, after }) => {
    const room = before.phase.name === 'asking' ? 1 : 0;
    expect(after.answers.slice(0, before.answers.length)).toEqual(before.answers);
    expect(after.answers.length).toBeLessThanOrEqual(before.answers.length + room);
  }));

test('a second tap changes nothing, even on another option', () =>
  forEveryStep(({ event, after, now }) => {
    expect(stepRun(after, { ...event, answer: 3 - event.answer }, now)).toEqual(after);
  }));

test('a question gets its full time when first shown, and never more', () =>
  forEveryStep(({ before, event, after, now }) => {
    if (after.phase.name !== 'asking') return;
    if (before.phase.name === 'asking') {
      expect(after.phase.deadline).toBe(before.phase.deadline);
    } else {
      expect(event.type).toBe('shown');
      expect(after.phase.deadline).toBe(after.timerSec && now + after.timerSec * 1000);
    }
  }));

test('time taken grows only on a question, within its timer and the time gone by', () =>
  forEveryStep(({ before, after, now }) => {
    const allowedMs = (after.timerSec ?? Infinity) * 1000 * (placeOf(after) + 1);
    expect(after.spentMs).toBeGreaterThanOrEqual(before.spentMs);
    expect(after.spentMs).toBeLessThanOrEqual(
      before.phase.name === 'asking' ? Math.min(now, allowedMs) : before.spentMs,
    );
  }));
