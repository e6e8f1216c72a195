import { Failure } from '@/services/failure';

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));

const unheard = (argument) => (typeof argument === 'function' ? () => undefined : argument);

/** Holds each of a device's calls on its way to the server, and again on its way back. */
export class Network {
  calls = [];
  /** Every request that changes something, to send again late. */
  copies = [];
  #untilIdle;

  /** `untilIdle` resolves once the device can go no further without the network. */
  constructor(untilIdle) {
    this.#untilIdle = untilIdle;
  }

  link = (api) =>
    mapValues(api, (methods, group) =>
      mapValues(
        methods,
        (method, name) =>
          (...args) =>
            this.#hold(`${group}.${name}`, method, args),
      ),
    );

  /** Takes a call to the server or, if it has been there, takes its answer back. */
  async advance(call) {
    if (call.answer) return this.#end(call, call.answer);
    call.answer = call.send();
    await Promise.allSettled([call.answer]);
  }

  fail(call, code = 'network') {
    return this.#end(call, Promise.reject(new Failure(code)));
  }

  /** Lets calls through until there are no more, or the next is one to stop at. */
  async flow(stopsAt?) {
    await this.#untilIdle();
    while (this.calls[0] && !stopsAt?.(this.calls[0])) await this.advance(this.calls[0]);
  }

  #hold(name, method, args) {
    if (!/^(sync|account)\./.test(name)) {
      this.copies.push({ name, send: () => Promise.allSettled([method(...args.map(unheard))]) });
    }
    return new Promise((resolve) =>
      this.calls.push({ name, resolve, send: () => method(...args) }),
    );
  }

  async #end(call, outcome) {
    this.calls = this.calls.filter((other) => other !== call);
    call.resolve(outcome);
    await this.#untilIdle();
  }
}
