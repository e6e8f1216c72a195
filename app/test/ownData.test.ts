import { expect, it, vi } from 'vitest';
import { exportNotes } from '@/store/export/exportThunks';
import { saveNote } from '@/store/notes/notesThunks';
import { languageChosen } from '@/store/preferences/preferencesSlice';
import { chooseTheme } from '@/store/preferences/preferencesThunks';
import { selectSessionPhase } from '@/store/session/sessionSlice';
import { deleteAccount } from '@/store/session/sessionThunks';
import { sync } from '@/store/sync/syncThunks';
import { Device, learnerOnDevice } from './support/device.ts';

vi.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB' }] }));

async function tablesWithRows({ disk }) {
  const tables = await disk.getAllAsync("SELECT name FROM sqlite_schema WHERE type = 'table'", []);
  const rows = await Promise.all(
    tables.map(({ name }) => disk.getAllAsync(`SELECT 1 FROM ${name}`, [])),
  );
  return tables.filter((_, index) => rows[index].length > 0);
}

it('exports notes under their bots, with those of deleted bots last', async () => {
  const { account, bot, device } = await learnerOnDevice();
  expect(await device.run(exportNotes())).toBeNull();
  const { id: botId } = await account.createBot({ name: 'C# <basics>' });
  await account.call('POST', '/notes', { botId: bot.id, text: 'Orphan' });
  await account.call('POST', '/notes', { botId, text: '**Structs** are copied' });
  await account.call('DELETE', `/bots/${bot.id}`);
  await device.run(sync());

  const blocks = (await device.run(exportNotes())).trim().split('\n\n');
  const dated = expect.stringMatching(/^### \d{4}-/);
  expect(blocks).toEqual([
    '# Lorefinch notes',
    '## C\\# \\<basics\\>',
    dated,
    '**Structs** are copied',
    '## Deleted bots',
    dated,
    'Orphan',
  ]);
});

it('deletes every row and preference on the device, but only for the right password', async () => {
  const { account, bot, device } = await learnerOnDevice();
  await device.run(chooseTheme('dark'));
  await device.run(languageChosen('en'));
  await device.run(saveNote({ botId: bot.id, text: 'Mine' }));

  await expect(device.run(deleteAccount({ password: 'a wrong guess' }))).rejects.toMatchObject({
    problems: { password: 'wrong_password' },
  });
  expect(device.select(selectSessionPhase)).toBe('signedIn');
  expect(await tablesWithRows(device)).not.toEqual([]);

  device.fileCopies = ['export.json'];
  await device.run(deleteAccount({ password: account.password }));
  expect(device.fileCopies).toEqual([]);
  expect(await tablesWithRows(device)).toEqual([]);
  const fresh = await new Device().switchOn();
  expect(device.store.getState().preferences).toEqual(fresh.store.getState().preferences);
  expect(device.select(selectSessionPhase)).toBe('signedOut');
});
