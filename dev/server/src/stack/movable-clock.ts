import { Clock } from '@lorefinch/server';

/** Runs at the real pace from wherever a test puts it. */
export class MovableClock extends Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  set(time: Date | string): void {
    this.offsetMs = new Date(time).getTime() - Date.now();
  }

  advance(ms: number): void {
    this.offsetMs += ms;
  }

  reset(): void {
    this.offsetMs = 0;
  }
}
