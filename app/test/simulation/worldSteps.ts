import { millisecondsInDay } from 'date-fns/constants';
import { ApiClient } from '@lorefinch/dev-server/client';
import { sync } from '@/store/sync/syncThunks';
import { stack } from '../support/device.ts';

const describe = ({ name, answer }) => `${name} ${answer ? 'answer' : 'request'}`;

/** What befalls a device. Each says what it was, and undefined means nothing. */
export const worldSteps = {
  async deliver({ device: { network }, pick }) {
    const delivered = [];
    for (let left = pick([1, 2, 3, 5, 8]); left > 0 && network.calls.length > 0; left -= 1) {
      const call = pick(network.calls);
      delivered.push(describe(call));
      await network.advance(call);
    }
    return delivered.join(', ') || undefined;
  },

  async failCall({ device: { network }, pick }) {
    const call = pick(network.calls);
    if (!call) return;
    if (!call.answer && pick([true, false])) await network.advance(call);
    const code = pick(['network', 'network', 'internal', 'throttled']);
    await network.fail(call, code);
    return `${describe(call)} with ${code}`;
  },

  async repeatLate({ device: { network }, pick }) {
    const copy = pick(network.copies);
    await copy?.send();
    return copy && `${copy.name}, write ${network.copies.indexOf(copy)}`;
  },

  startSync({ device }) {
    void device.start(sync());
    return '';
  },

  async restart({ device }) {
    await device.restart();
    return '';
  },

  async expireSession({ device }) {
    const session = await device.run((_dispatch, _getState, context) =>
      context.device.savedSession(),
    );
    if (!session) return;
    await Promise.allSettled([
      new ApiClient(stack.url, session.token).call('POST', '/auth/logout'),
    ]);
    return '';
  },

  setClock({ device, pick }) {
    const days = pick([-4000, -1, 0, 1, 4000]);
    device.clockErrorMs = days * millisecondsInDay;
    return `${days} days off`;
  },

  passDay() {
    stack.clock.advance(millisecondsInDay);
    return '';
  },
};
