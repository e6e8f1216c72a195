import { createAccount } from '@lorefinch/dev-server/client';
import fc from 'fast-check';
import { expect } from 'vitest';
import { sendTurn } from '@/store/chat/turnThunks';
import { releaseHeld } from '@/store/outbox/outboxThunks';
import { dayChanged, deviceDay } from '@/store/usage/usageSlice';
import { setDate } from '../support/calendar.ts';
import { stack } from '../support/device.ts';
import { steppedDeviceOf } from '../support/steppedDevice.ts';
import { createDeck, createQuiz } from '../support/studyAids.ts';
import { Ledger } from './ledger.ts';
import { failedMessagesOn, notesOn, userSteps } from './userSteps.ts';
import { worldSteps } from './worldSteps.ts';

const STEPS = 70;
const CHOICES_PER_STEP = 12;
const START = '2031-03-03T12:00:00Z';

const ALWAYS = {
  deliver: 12,
  failCall: 6,
  repeatLate: 3,
  startSync: 5,
  restart: 2,
  expireSession: 0.2,
};
const CLOCKS = { setClock: 2, passDay: 2 };
const NOTES = { writeNote: 2, editNote: 8, deleteNote: 2, deleteBot: 0.3 };
const STUDY = {
  sitQuiz: 4,
  toggleReport: 4,
  rateCard: 2,
  reviewQuestion: 4,
  deleteArtefact: 0.6,
  deleteBot: 0.3,
};
const CHAT = { sendMessage: 3, retryMessage: 3, deleteBot: 0.6 };

/** How often each step comes. Most runs dwell on one kind of record, so that its changes collide. */
const MIXES = [NOTES, { ...STUDY, ...CLOCKS }, CHAT, { ...NOTES, ...STUDY, ...CHAT, ...CLOCKS }];

function planOf(seed) {
  const weights = Object.entries({ ...ALWAYS, ...MIXES[seed % MIXES.length] });
  const step = fc.record({
    name: fc.oneof(
      ...weights.map(([name, weight]) => ({ arbitrary: fc.constant(name), weight: weight * 10 })),
    ),
    place: fc.nat(1),
    choices: fc.array(fc.nat(), { minLength: CHOICES_PER_STEP, maxLength: CHOICES_PER_STEP }),
  });
  return fc.sample(fc.noBias(step), { seed, numRuns: STEPS });
}

async function createWorld() {
  setDate(START);
  const account = await createAccount(stack.url, { timeZone: 'UTC' });
  const bots = [
    await account.createBot({ name: 'Bot 0' }),
    await account.createBot({ name: 'Bot 1' }),
  ];
  const artefacts = [
    await createQuiz(account, bots[0]),
    await createQuiz(account, bots[1]),
    await createDeck(account, bots[0]),
  ];
  const ledger = new Ledger(START);
  await account.call('POST', '/notes', { botId: bots[0].id, text: 'First text' });
  ledger.notes.add('First text');
  const devices = await Promise.all([account, account].map(steppedDeviceOf));
  return { account, bots, artefacts, devices, ledger };
}

/** Moves the process's date to the device's, while the server's clock stays true. */
async function byClockOf(device, act) {
  const trueTime = stack.clock.now().getTime();
  const moveDateBy = (errorMs) => {
    const now = stack.clock.now().getTime();
    setDate(now + errorMs);
    stack.clock.set(new Date(now));
  };
  moveDateBy(device.clockErrorMs ?? 0);
  try {
    device.start(dayChanged(deviceDay()));
    return await act(trueTime);
  } finally {
    moveDateBy(0);
  }
}

async function play(name, scene) {
  const { device, world } = scene;
  if (name in worldSteps) return worldSteps[name](scene);
  if (!device.account) await device.signIn(world.account);
  return byClockOf(device, (trueTime) => userSteps[name]({ ...scene, trueTime }));
}

/** The network heals, and the user signs in again and retries each failed message. */
async function recover(device, world) {
  await device.run(releaseHeld());
  await device.network.flow();
  await device.catchUp();
  if (!device.account) await device.signIn(world.account);
  await device.network.flow();
  for (const message of await failedMessagesOn(device, world)) {
    void device.start(sendTurn(message));
    await device.network.flow();
  }
  device.start(dayChanged(stack.clock.now().toISOString().slice(0, 10)));
}

/** Plays a seed's steps, telling `log` of each, and gives the world once it has come to rest. */
export async function simulate(seed, log) {
  const world = await createWorld();
  for (const [number, { name, place, choices }] of planOf(seed).entries()) {
    const device = world.devices[place];
    const pick = (options) => options[choices.pop() % options.length];
    const scene = { world, ledger: world.ledger, device, pick, text: `Text ${number}` };
    const outcome = await play(name, scene);
    if (outcome !== undefined) log(`${number}. device ${place}: ${name} ${outcome}`);
    await device.untilIdle();

    const texts = (await notesOn(device)).map(({ text }) => text);
    expect(texts, 'no note is shown twice').toEqual([...new Set(texts)]);
  }
  for (const device of world.devices) await recover(device, world);
  await world.devices[0].catchUp();
  return world;
}
