import { signIn } from '@/store/session/sessionThunks';
import { sync } from '@/store/sync/syncThunks';
import { Device } from './device.ts';
import { Network } from './network.ts';

/** A device whose requests and answers move only when the test moves them. */
export class SteppedDevice extends Device {
  network = new Network();
  link = this.network.link;

  /** Whatever was under way is never heard of again. */
  restart() {
    this.network.calls = [];
    return super.restart();
  }

  /** Leaves the sync that follows to the test. */
  async signIn(account) {
    const entered = this.run(signIn(account));
    const call = this.network.calls.at(-1);
    await this.network.advance(call);
    await this.network.advance(call);
    await entered;
  }

  catchUp() {
    void this.run(sync());
    return this.network.flow();
  }
}

export async function steppedDeviceOf(account) {
  const device = await new SteppedDevice().switchOn();
  await device.signIn(account);
  await device.network.flow();
  return device;
}
