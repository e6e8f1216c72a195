import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export const inProject = (path: string) =>
  fileURLToPath(new URL(`../../../../${path}`, import.meta.url));

/** Reads the project's .env, if it has one. A variable that is already set wins. */
export function loadEnv(): void {
  const file = inProject('.env');
  if (existsSync(file)) process.loadEnvFile(file);
}
