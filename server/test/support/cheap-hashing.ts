import { vi } from 'vitest';

// For a test that hashes hundreds of passwords and shows nothing about their strength.
// Import it before the site.
vi.mock('@node-rs/argon2', async (original) => {
  const argon2 = await original();
  return { ...argon2, hash: (secret) => argon2.hash(secret, { memoryCost: 8, timeCost: 1 }) };
});
