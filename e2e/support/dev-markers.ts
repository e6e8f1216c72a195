import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { inProject } from '@lorefinch/dev-server/env';
import { LOGINS } from '../../dev/server/src/seed/logins.ts';

// Plain words only, since a bundler may escape a quotation mark or an accent.
const LONG_PHRASE = /[A-Za-z][A-Za-z ,]{44,}/g;

function textUnder(folder: string, files: RegExp): string {
  const names = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  const texts = names
    .filter((name) => files.test(name))
    .map((name) => readFileSync(join(folder, name), 'utf8'));
  if (texts.length === 0) throw new Error(`${folder} has no file that matches ${files}.`);
  return texts.join('\n');
}

function gather(folder: string, files: RegExp, marker: RegExp): string[] {
  const found = textUnder(inProject(folder), files).match(marker);
  if (!found) throw new Error(`Nothing in ${folder} matches ${marker}.`);
  return [...new Set(found)];
}

/** Texts that would give away each part of dev/, read from that part. */
export const readDevMarkers = () => ({
  logins: LOGINS.flatMap(({ email, password }) => [email.slice(email.indexOf('@')), password]),
  lessons: gather('dev/server/lessons', /\.\w+$/, LONG_PHRASE),
  history: gather('dev/server/src/seed', /^(month|subjects)\.ts$/, /(?<=')[A-Z][\w ,]{34,}/g),
  standIns: gather(
    'dev/server/src',
    /^(model|mail|relay|stack)\/(index|.*-(clock|verifier))\.ts$/,
    /(?<=^export (async function|class) )\w+/gm,
  ),
  devApp: gather('dev/app', /^[\w.]+\.tsx?$/, /(?<=')[A-Z]\w* [\w ?.]+(?=')/g),
});

/** The markers that the code and data under `folder` hold. */
export function markersIn(folder: string, markers: string[]): string[] {
  const text = textUnder(folder, /\.(js|ts|json|html|md|txt)$/);
  return markers.filter((marker) => text.includes(marker));
}
