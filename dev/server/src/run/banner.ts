import { networkInterfaces } from 'node:os';
import { styleText } from 'node:util';
import { renderUnicodeCompact } from 'uqr';
import type { ReceivedMail } from '../mail/index.ts';
import { COMMANDS } from '../model/index.ts';
import type { Login } from '../seed/logins.ts';
import { API_CONDITIONS } from './api-conditions.ts';

interface Running {
  ports: { app: number; api: number };
  logins: Login[];
  /** Left out while the stand-in answers. */
  realModel?: { name: string; baseUrl: string };
}

const bold = (text: string) => styleText('bold', text);
const indent = (text: string, margin: string) => text.replace(/^/gm, margin);
const row = (label: string, value: string) => bold(label.padEnd(9)) + value;

/** Home and campus ranges come first, since a container's or a VPN's is no use to a phone. */
function lanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  const within = (range: string) => addresses.find((address) => address.startsWith(range));
  return within('192.168.') ?? within('10.') ?? addresses[0];
}

function phoneLines(port: number): string[] {
  const address = lanAddress();
  if (!address) return [row('Phone', 'This computer is on no network that a phone could share.')];
  const url = `exp://${address}:${port}`;
  return [renderUnicodeCompact(url), '', row('Phone', `${url} in Expo Go, or scan the code`)];
}

function modelLines(model: Running['realModel']): string[] {
  if (model) return [row('Model', `${model.name} at ${new URL(model.baseUrl).origin}`)];
  return [
    row('Model', 'A scripted stand-in. For a real one, set MODEL_BASE_URL in .env.'),
    row('', 'To make it misbehave, put one of these in a message:'),
    row('', [...COMMANDS.keys()].join(' ')),
  ];
}

export function printBanner({ ports, logins, realModel }: Running): void {
  const lines = [
    bold('Lorefinch is running'),
    '',
    ...phoneLines(ports.app),
    row('Browser', `http://localhost:${ports.app}/app/`),
    row('API', `http://localhost:${ports.api}`),
    '',
    ...logins.map(({ label, email, password }) => row(label, `${email}  ${password}`)),
    '',
    ...modelLines(realModel),
    row('Mail', 'Appears in this terminal.'),
    row('Faults', `Type a word here to make the API ${[...API_CONDITIONS.keys()].join(', ')}.`),
    '',
    'Ctrl-C stops everything.',
  ];
  console.log(`\n${indent(lines.join('\n'), '  ')}\n`);
}

export function printMail({ to, subject, text }: ReceivedMail): void {
  console.log(`\n${indent(`${bold(`Mail to ${to}`)}\n${subject}\n\n${text.trim()}`, '  │ ')}\n`);
}
