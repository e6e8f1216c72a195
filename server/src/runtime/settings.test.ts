import { expect, it } from 'vitest';
import { readSettings, SettingsError } from './settings.ts';

const REQUIRED = {
  DATABASE_URL: 'postgres://app:hunter2@localhost/lorefinch',
  MODEL_BASE_URL: 'http://localhost:11434/v1',
  MODEL_NAME: 'a-model',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'Lorefinch <hello@example.org>',
};

it('needs five settings, and takes a blank one as not set', () => {
  expect(readSettings({ ...REQUIRED, PORT: ' ', MODEL_API_KEY: '' })).toMatchObject({
    port: 3000,
    model: { name: 'a-model', apiKey: undefined, maxOutputTokens: 4096 },
  });
});

it('names every missing setting at once', () => {
  expect(() => readSettings({})).toThrow(SettingsError);
  for (const name of Object.keys(REQUIRED)) {
    expect(() => readSettings({})).toThrow(`${name} is not set.`);
  }
});

it.each([
  ['DATABASE_URL', 'mysql://app:hunter2@localhost/lorefinch'],
  ['DATABASE_URL', 'postgres://app:hunter2@localhost:port'],
  ['MODEL_BASE_URL', 'localhost:11434'],
  ['MODEL_API_KEY', 'hunter2\nhunter2'],
  ['MODEL_IDLE_TIMEOUT_MS', '30s'],
  ['MODEL_MAX_OUTPUT_TOKENS', '0'],
  ['SMTP_URL', 'smtp://'],
  ['MAIL_FROM', 'Lorefinch'],
  ['PORT', '70000'],
  ['PORT', '80.5'],
  ['LOG_LEVEL', 'loud'],
])('names %s when it is %j, without quoting a secret', (name, value) => {
  const read = () => readSettings({ ...REQUIRED, [name]: value });

  expect(read).toThrow(new RegExp(`^${name} must be (?!.*hunter2)`, 's'));
});
