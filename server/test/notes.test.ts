import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { textsOf, times } from './support/client.ts';
import { startSite } from './support/site.ts';

const { learnerWithBot, clock } = await startSite();

async function noteTaker() {
  const { learner, bot } = await learnerWithBot();
  const write = async (text, fields = {}) =>
    (await learner.post('/notes', { botId: bot.id, text, ...fields })).body;
  const edit = async (note, fields) => (await learner.patch(`/notes/${note.id}`, fields)).body;
  const texts = async (query = {}) =>
    textsOf((await learner.read(`/notes?${new URLSearchParams(query)}`)).items).sort();
  return { learner, bot, write, edit, texts };
}

describe('a new note', () => {
  it('is stored once however often it is sent, and stays deleted', async () => {
    const { learner, write, texts } = await noteTaker();
    const id = randomUUID();
    const [first, second] = await times(2, () => write('Spring tides', { id }));

    expect(first).toMatchObject({ id, revision: id, userId: learner.id, messageId: null });
    expect(second).toEqual(first);
    await learner.delete(`/notes/${id}`);
    expect(await write('Spring tides', { id })).toMatchObject({ statusCode: 409 });
    expect(await texts()).toEqual([]);
  });

  it('keeps the time it was written, but never a later one than now', async () => {
    const { write } = await noteTaker();
    const timeOf = async (createdAt) => (await write('Ebb', { createdAt })).createdAt;

    expect(await timeOf('2031-03-09T10:00:00+02:00')).toBe('2031-03-09T08:00:00.000Z');
    expect(await timeOf('2040-01-01T00:00:00Z')).toBe(clock.now().toISOString());
  });

  it('is kept when its message or its bot has gone meanwhile', async () => {
    const { learner, bot, write } = await noteTaker();
    const { reply } = (await learner.chat(bot, 'Why tides?')).body;

    expect(await write('Ebb', { messageId: randomUUID() })).toMatchObject({
      botId: bot.id,
      messageId: null,
    });
    await learner.delete(`/bots/${bot.id}`);
    expect(await write('Flow', { messageId: reply.id })).toMatchObject({
      botId: null,
      messageId: null,
    });
  });

  it('is refused with the field that is wrong', async () => {
    const { write } = await noteTaker();
    const wrong = [
      { text: ' ' },
      { text: 'x'.repeat(50_001) },
      { botId: undefined },
      { messageId: 'last' },
      { createdAt: '2031-13-45T10:00:00Z' },
    ];
    for (const fields of wrong) {
      expect(Object.keys((await write('Ebb', fields)).fields)).toEqual(Object.keys(fields));
    }
  });
});

it("keeps a stranger from a user's notes, bots and messages", async () => {
  const [owner, stranger] = await times(2, noteTaker);
  const { reply } = (await owner.learner.chat(owner.bot, 'Why tides?')).body;
  const note = await owner.write('Mine');
  const answers = await Promise.all([
    stranger.write('Theirs', { id: note.id }),
    stranger.write('Theirs', { botId: owner.bot.id }),
    stranger.write('Theirs', { messageId: reply.id }),
    stranger.edit(note, { text: 'Theirs' }),
    stranger.learner.read(`/notes?botId=${owner.bot.id}`),
    stranger.learner.delete(`/notes/${note.id}`).then(({ body }) => body),
  ]);

  expect(answers.map(({ statusCode }) => statusCode)).toEqual(Array(6).fill(404));
  expect([await owner.texts(), await stranger.texts()]).toEqual([['Mine'], []]);
});

describe('an edit', () => {
  it('changes nothing when it is resent, even after a later edit', async () => {
    const { write, edit, texts } = await noteTaker();
    const note = await write('One');
    const first = { text: 'Two', revision: randomUUID(), baseRevision: note.revision };
    await edit(note, first);
    const latest = await edit(note, { text: 'Three' });

    expect(await edit(note, first)).toEqual(latest);
    expect(await texts({ q: 'three' })).toEqual(await texts());
  });

  it('keeps both texts when two devices differ, and one when they agree', async () => {
    const { bot, write, edit, texts } = await noteTaker();
    const note = await write('Draft');
    const from = (text) => ({ text, revision: randomUUID(), baseRevision: note.revision });
    await edit(note, from('Phone'));
    await edit(note, from('Phone'));
    const late = from('Laptop');
    const copies = await times(2, () => edit(note, late));

    expect(copies).toMatchObject(Array(2).fill({ id: late.revision, botId: bot.id }));
    expect(await texts()).toEqual(['Laptop', 'Phone']);
  });
});

describe('the list', () => {
  it('searches blind to case and accents, takes wildcards as text, and filters by bot', async () => {
    const { learner, write, texts } = await noteTaker();
    const other = await learner.makeBot();
    await Promise.all(
      ['Marée haute', '潮汐の周期', '70% water', 'sea_level'].map((text) => write(text)),
    );
    await write('Marée basse', { botId: other.id });

    expect(await texts({ q: 'HAUTE maree' })).toEqual(['Marée haute']);
    expect(await texts({ q: '周期' })).toEqual(['潮汐の周期']);
    expect(await texts({ q: '%' })).toEqual(['70% water']);
    expect(await texts({ q: '_' })).toEqual(['sea_level']);
    expect(await texts({ q: 'maree', botId: other.id })).toEqual(['Marée basse']);
  });

  it('pages newest first', async () => {
    const { learner, write } = await noteTaker();
    await times(3, (day) => write(`${day}`, { createdAt: `2031-03-0${day + 1}T00:00:00Z` }));
    const first = await learner.read('/notes?limit=2');
    const second = await learner.read(`/notes?limit=2&cursor=${first.nextCursor}`);

    expect(textsOf([...first.items, ...second.items])).toEqual(['2', '1', '0']);
    expect(second.nextCursor).toBeNull();
  });
});

it('syncs a note as changed when its message, and then its bot, is deleted', async () => {
  const { learner, bot, write } = await noteTaker();
  const { userMessage, reply } = (await learner.chat(bot, 'Why tides?')).body;
  const note = await write(reply.text, { messageId: reply.id });
  const first = await learner.read('/sync');
  await learner.regenerate(userMessage);
  const second = await learner.read(`/sync?cursor=${first.cursor}`);
  await learner.delete(`/bots/${bot.id}`);
  const third = await learner.read(`/sync?cursor=${second.cursor}`);

  expect(first.changed.notes).toEqual([{ ...note, messageId: reply.id }]);
  expect(second.changed.notes).toEqual([{ ...note, messageId: null }]);
  expect(third.changed.notes).toEqual([{ ...note, messageId: null, botId: null }]);
});
