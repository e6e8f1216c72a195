import { signIn } from '@/store/session/sessionThunks';
import { sync } from '@/store/sync/syncThunks';
import { Device } from './device.ts';
import { Network } from './network.ts';

/** A device whose requests and answers move only when the test moves them. */
class SteppedDevice extends Device {
  network = new Network(() => this.untilIdle());
  link = this.network.link;

  /** A sync can't end by itself here, so this waits only for it to reach the network. */
  untilIdle() {
    return this.disk.untilIdle();
  }

  /** Whatever was under way is never heard of again. */
  async switchOff() {
    await super.switchOff();
    this.network.calls = [];
  }

  /** Leaves the sync that follows to the test. */
  async signIn(account) {
    const entered = this.start(signIn(account));
    const call = this.network.calls.at(-1);
    await this.network.advance(call);
    await this.network.advance(call);
    await entered;
  }

  catchUp() {
    void this.start(sync());
    return this.network.flow();
  }
}

export async function steppedDeviceOf(account) {
  const device = await new SteppedDevice().switchOn();
  await device.signIn(account);
  await device.network.flow();
  return device;
}
