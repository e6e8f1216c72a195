import { inject, it } from 'vitest';
import { expectAgreement, expectNothingLostOrDoubled, readServer } from './oracle.ts';
import { simulate } from './simulate.ts';

const QUICK_SEEDS = [...Array(16).keys()];

it.for(inject('seeds') ?? QUICK_SEEDS)(
  'two devices and the server agree, with nothing lost or doubled: seed %i',
  async (seed, { onTestFailed }) => {
    const steps = [`To play it again: SEEDS=${seed} npm run simulate`];
    onTestFailed(() => console.error(steps.join('\n')));

    const world = await simulate(seed, (step) => steps.push(step));
    const server = await readServer(world.account);
    expectNothingLostOrDoubled(world, server);
    for (const device of world.devices) await expectAgreement(device, server);
  },
);
