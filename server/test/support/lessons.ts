import { storeArtefact } from './artefacts.ts';
import { times } from './client.ts';

/** A teacher's published bot, which `size` students have joined. */
export async function startLesson({ signUp }, size = 1, fields = {}) {
  const [teacher, ...students] = await times(size + 1, () => signUp());
  await teacher.patch('/me', { role: 'teacher' });
  const path = `/bots/${(await teacher.makeBot(fields)).id}`;
  const bot = (await teacher.post(`${path}/publish`)).body;
  const join = (student) => student.post('/join', { code: bot.joinCode });
  await Promise.all(students.map(join));
  return {
    teacher,
    students,
    student: students[0],
    bot,
    path,
    join,
    leave: (student) => student.delete(`${path}/membership`),
    stats: () => teacher.read(`${path}/stats`),
    async share(type, content = {}) {
      const { id } = await storeArtefact(teacher, bot, type, content);
      return (await teacher.post(`/artefacts/${id}/share`)).body;
    },
  };
}

/** Keeps what sync sends, as the app does. Each call syncs, and gives the records of one kind. */
export function deviceOf(user) {
  const held = new Map();
  let query = '';
  return async function synced(wanted?) {
    const page = await user.read(`/sync${query}`);
    query = `?cursor=${page.cursor}`;
    for (const [kind, records] of Object.entries(page.changed)) {
      for (const record of records) held.set(`${kind} ${record.id}`, record);
    }
    for (const { kind, id } of page.deleted) {
      held.delete(`${kind} ${id}`);
      for (const [key, { botId }] of held) {
        if (botId === id && !key.startsWith('notes')) held.delete(key);
      }
    }
    if (page.hasMore) return synced(wanted);
    const keys = [...held.keys()].filter((key) => key.startsWith(wanted ?? ''));
    return keys.sort().map((key) => held.get(key));
  };
}
