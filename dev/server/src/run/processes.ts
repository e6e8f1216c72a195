import { cpSync, rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import { inProject } from '../env/index.ts';

const PUBLIC_COPY = '.expo/public';

const SMALL_TALK = [
  /^\s*$/,
  /Starting (project|Metro|compilation|incremental)/,
  /Found 0 errors/,
  /Networking has been disabled/,
  /Waiting on|Logs for your project/,
  // Offline, Expo can't look up which fields of the config are pictures.
  /Unable to resolve manifest assets/,
];

function* withoutSmallTalk(line: unknown) {
  if (!SMALL_TALK.some((talk) => talk.test(String(line)))) yield line;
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

/** Expo serves public files only from inside its own project. */
function copyPublicFiles(): void {
  const template = inProject('app/public/index.html');
  const copy = inProject(`dev/app/${PUBLIC_COPY}`);
  rmSync(copy, { recursive: true, force: true });
  cpSync(template, `${copy}/index.html`);
  // The page asks for the others under /app/, where production has them.
  cpSync(inProject('app/public'), `${copy}/app`, {
    recursive: true,
    filter: (file) => file !== template,
  });
}

export function startBundler(stop: AbortSignal, ports: { app: number; api: number }) {
  copyPublicFiles();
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
