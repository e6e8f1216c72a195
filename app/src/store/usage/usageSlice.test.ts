import { expect, test } from 'vitest';
import { selectAllowance } from './usageSlice';

const resetIn = (timeZone) =>
  selectAllowance({
    session: { user: { plan: 'free', timeZone } },
    usage: { deviceDay: '2030-05-06', latest: null },
  }).resetsAt;

test('the allowance resets by UTC in a zone that the device has never heard of', () => {
  expect(resetIn('Asia/Kolkata')).toBe('2030-05-06T18:30:00.000Z');
  expect(resetIn('Atlantis/Harbour')).toBe('2030-05-07T00:00:00.000Z');
});
