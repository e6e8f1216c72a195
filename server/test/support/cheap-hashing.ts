import { hash } from '@node-rs/argon2';
import { afterAll, vi } from 'vitest';
import * as secrets from '../../src/auth/secrets.ts';

/** For a test file that hashes hundreds of passwords and shows nothing about their strength. */
export function hashCheaply() {
  const spy = vi.spyOn(secrets, 'hashSecret');
  spy.mockImplementation((secret) => hash(secret, { memoryCost: 8, timeCost: 1 }));
  // Test files share their modules, so the next one would get the cheap hash too.
  afterAll(() => spy.mockRestore());
}
