import { SettingsError } from '@lorefinch/server';
import { DatabaseSetupError } from './database/index.ts';
import { loadEnv } from './env/index.ts';
import { runDev } from './run/run-dev.ts';

loadEnv();

try {
  await runDev();
} catch (error) {
  const explainsItself = error instanceof DatabaseSetupError || error instanceof SettingsError;
  console.error(explainsItself ? `\n${error.message}\n` : error);
  process.exitCode = 1;
}

// The stand-ins would keep this process alive.
process.exit();
