import { cpSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import { inProject } from '../env/index.ts';

// Expo serves public files only from inside its own project.
const PUBLIC_COPY = '.expo/public';

const SMALL_TALK =
  /^\s*$|Starting |Found 0 errors|Networking has been disabled|Waiting on|Logs for your project/;

function* withoutSmallTalk(line: unknown) {
  if (!SMALL_TALK.test(String(line))) yield line;
}

const options = (stop: AbortSignal) =>
  ({
    cwd: inProject('.'),
    preferLocal: true,
    cancelSignal: stop,
    reject: false,
    buffer: false,
    stdin: 'ignore',
    stdout: [withoutSmallTalk, 'inherit'],
    stderr: [withoutSmallTalk, 'inherit'],
  }) as const;

/** Compiles core and the server again on each change. */
export const startCompiler = (stop: AbortSignal) =>
  execa('tsc', ['-b', 'server', '--watch', '--preserveWatchOutput'], options(stop));

/** Runs the API, and restarts it when its compiled code changes. */
export function startApi(stop: AbortSignal, env: Record<string, string>) {
  const entry = fileURLToPath(new URL('api.ts', import.meta.url));
  const flags = ['--watch', '--watch-preserve-output', '--enable-source-maps', '--import=tsx'];
  return execa(process.execPath, [...flags, entry], {
    ...options(stop),
    env,
    ipc: true,
    serialization: 'json',
  });
}

export function startBundler(stop: AbortSignal, ports: { app: number; api: number }) {
  cpSync(inProject('app/public'), inProject(`dev/app/${PUBLIC_COPY}`), { recursive: true });
  return execa('expo', ['start', '--port', String(ports.app)], {
    ...options(stop),
    cwd: inProject('dev/app'),
    env: {
      EXPO_PUBLIC_DEV_API_PORT: String(ports.api),
      EXPO_PUBLIC_FOLDER: PUBLIC_COPY,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Otherwise Expo downloads its desktop debugger.
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
}
