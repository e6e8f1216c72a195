import { vi } from 'vitest';

const RealDate = Date;
let offsetMs = 0;
const now = () => RealDate.now() + offsetMs;

/** Sets the date of the whole process, the server's included. Time runs on from there. */
export function setDate(time) {
  offsetMs = new RealDate(time).getTime() - RealDate.now();
}

// Vitest's own fake date stands still, which would give records that follow each other one time.
vi.stubGlobal(
  'Date',
  new Proxy(RealDate, {
    construct: (_, parts, target) =>
      Reflect.construct(RealDate, parts.length > 0 ? parts : [now()], target),
    get: (_, key) => (key === 'now' ? now : RealDate[key]),
  }),
);

// At noon in UTC, so that no test meets a midnight or depends on where it runs.
vi.stubEnv('TZ', 'UTC');
setDate('2027-01-06T12:00:00Z');
