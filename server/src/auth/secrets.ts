import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in whether they send an accented letter as one code point or two.
const normalised = (secret: string) => secret.normalize('NFC');

/** For a password or a reset code. The library's default is argon2id with 19 MiB and two passes. */
export function hashSecret(secret: string): Promise<string> {
  return hash(normalised(secret));
}

/** Takes as long when there is no hash to match, so that its time gives nothing away. */
export async function matchesSecret(stored: string | undefined, guess: string): Promise<boolean> {
  if (stored) return verify(stored, normalised(guess));
  await hashSecret(guess);
  return false;
}
