import { randomUUID } from 'node:crypto';
import { MAX_FILE_BYTES, MAX_LENGTH } from '@lorefinch/core';
import { expect, it } from 'vitest';
import { draw, pdf, picture } from './documents/files.ts';
import { tally, times } from './support/client.ts';
import { startSite } from './support/site.ts';

const { learnerWithBot, signUp, sql } = await startSite();

const NOTES = { name: 'Notes', text: 'Neap tides come at half moon.' };

async function setUp() {
  const { learner, bot } = await learnerWithBot();
  const path = `/bots/${bot.id}/sources`;
  const upload = (...file) => learner.upload(path, ...file);
  return { learner, path, upload, stored: async () => (await learner.read(path)).items };
}

it('keeps a file once under its own name, and removes it with its index', async () => {
  const { learner, path, upload, stored } = await setUp();
  const id = randomUUID();
  const answers = await times(2, () => upload('Marés 潮汐.txt', NOTES.text, { id }));

  expect(tally(answers)).toEqual({ 201: 2 });
  expect(await stored()).toMatchObject([
    { id, name: 'Marés 潮汐.txt', preview: NOTES.text, characters: 29 },
  ]);
  expect((await learner.delete(`${path}/${id}`)).status).toBe(204);
  expect(await stored()).toEqual([]);
  expect(await sql('SELECT 1 FROM postings WHERE "sourceId" = $1', [id])).toEqual([]);
});

it('tells which pages of a file gave no text', async () => {
  const { upload, stored } = await setUp();
  const text = draw(
    'Neap tides come at half moon, when the Sun and the Moon pull at right angles to each other.',
  );
  const { body } = await upload('mixed.pdf', pdf([picture(600), text, picture(600)]));

  expect(body).toMatchObject({ pages: 3, textlessPages: [1, 3] });
  expect(await stored()).toEqual([body]);
});

it('says why it refuses, and stores nothing', async () => {
  const { learner, path, upload, stored } = await setUp();

  for (const size of [MAX_FILE_BYTES + 1, MAX_FILE_BYTES * 2]) {
    expect((await upload('big.txt', Buffer.alloc(size))).body).toMatchObject({
      statusCode: 413,
      reason: 'file_too_large',
    });
  }
  expect((await upload('blank.txt', ' \u200b')).body).toMatchObject({
    statusCode: 422,
    reason: 'empty',
  });
  expect((await upload('a.txt', 'Ebb', { field: 'other' })).body.fields).toHaveProperty('file');
  expect((await upload('a.txt', 'Ebb', { id: 'one' })).body.fields).toHaveProperty('id');
  expect((await learner.post(path, { name: 'Notes' })).body.fields).toHaveProperty('text');
  expect(await stored()).toEqual([]);
});

it("hides a source from a stranger, also by way of the stranger's own bot", async () => {
  const { learner, path, stored } = await setUp();
  const { id } = (await learner.post(path, NOTES)).body;
  const stranger = await signUp();
  const theirs = `/bots/${(await stranger.makeBot()).id}/sources`;
  const answers = await Promise.all([
    stranger.get(path),
    stranger.post(path, NOTES),
    stranger.post(theirs, { ...NOTES, id }),
    stranger.delete(`${theirs}/${id}`),
  ]);

  expect(tally(answers)).toEqual({ 404: 4 });
  expect(await stored()).toHaveLength(1);
});

it('fills a bot exactly to its limit, however many uploads come at once', async () => {
  const { learner, path } = await setUp();
  const { id } = (await learner.post(path, NOTES)).body;
  await sql('UPDATE sources SET characters = $2 WHERE id = $1', [id, MAX_LENGTH.material - 10]);
  const answers = await times(5, () => learner.post(path, { name: 'More', text: 'Ebb 👩‍🔬' }));

  expect(tally(answers)).toEqual({ 201: 2, 413: 3 });
});

it('reads text in the encoding that its byte-order mark names', async () => {
  const { upload } = await setUp();
  const marked = (encoding) => Buffer.from('\uFEFFMarés 潮汐 🌊', encoding);

  for (const bytes of [marked('utf8'), marked('utf16le'), marked('utf16le').swap16()]) {
    expect((await upload('notes.txt', bytes)).body.preview).toBe('Marés 潮汐 🌊');
  }
});

it('shortens a long name without losing its extension', async () => {
  const { upload } = await setUp();
  const { body } = await upload(`${'Tides'.repeat(49)}.md`, NOTES.text);

  expect(body.name).toHaveLength(MAX_LENGTH.title);
  expect(body.name.endsWith('.md')).toBe(true);
});
