import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { Hold } from '@lorefinch/dev-server/model';
import { beforeEach, expect, it } from 'vitest';
import { eventually, times } from './support/client.ts';
import { startSite } from './support/site.ts';

/** The server's side of each request. */
const received = [];
function middleware(incoming, _response, next) {
  received.push(incoming);
  next();
}
beforeEach(() => void received.splice(0));

const site = await startSite({ middleware });
const impatient = await site.addServer({ middleware, env: { CLIENT_TIMEOUT_MS: '500' } });

const open = ({ origin }, { token }, method, path, headers = {}) =>
  request(origin + path, { method, headers: { Authorization: `Bearer ${token}`, ...headers } });

/** Sends headers and body in one write, so that no pause between them can pass for a stall. */
async function startTurn(server, learner, bot) {
  const turn = open(server, learner, 'POST', `/bots/${bot.id}/chat`, {
    'Content-Type': 'application/json',
    Accept: 'text/event-stream',
  });
  turn.end(JSON.stringify({ messages: [{ role: 'user', text: 'Go on' }] }));
  const [stream] = await once(turn, 'response');
  return stream;
}

/** Sends all of a file but its end. With no length given, it counts as a large one. */
function startUpload(server, learner, bot) {
  const upload = open(server, learner, 'POST', `/bots/${bot.id}/sources`, {
    'Content-Type': 'multipart/form-data; boundary=edge',
  });
  const outcome = once(upload, 'response').then(
    ([response]) => response.resume().statusCode,
    ({ code }) => code,
  );
  upload.write(
    '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.txt"\r\n\r\nEbb',
  );
  return { outcome, finish: () => upload.end('\r\n--edge--\r\n'), leave: () => upload.destroy() };
}

it('hangs up on an export that nobody reads', async () => {
  const { learner, bot } = await site.learnerWithBot();
  await site.fillThread(learner, bot, 2_000);
  await site.sql(`UPDATE messages SET text = repeat('x', 16000) WHERE "botId" = $1`, [bot.id]);

  const [download] = await once(open(impatient, learner, 'GET', '/me/export').end(), 'response');
  await eventually(() => received.at(-1).socket.destroyed).toBe(true);

  await expect(text(download)).rejects.toThrow('aborted');
});

it('ends and stores an endless reply that nobody reads', async () => {
  const { learner, bot } = await site.learnerWithBot();
  site.model.queue({ chunks: ['ebb and flow '.repeat(20)], ending: 'repeat' });

  const stream = await startTurn(site, learner, bot);

  await eventually(() => learner.thread(bot)).toHaveLength(2);
  expect(await text(stream)).toContain('event: done');
});

it('keeps a client that is only waiting for the model', async () => {
  const { learner, bot } = await site.learnerWithBot();
  const hold = new Hold();
  site.model.queue({ chunks: [hold, 'Ebb.'] });
  const stream = await startTurn(impatient, learner, bot);

  await once(received.at(-1).socket, 'timeout');
  hold.release();

  expect(await text(stream)).toContain('event: done');
});

it('hangs up on uploads that stall, also on those that had to wait', async () => {
  const { learner, bot } = await site.learnerWithBot();

  const outcomes = await times(4, () => startUpload(impatient, learner, bot).outcome);

  expect(outcomes).toEqual(Array(4).fill('ECONNRESET'));
});

it('reads three large uploads at once, and passes on the place of one that leaves', async () => {
  const { learner, bot } = await site.learnerWithBot();
  const beingRead = () => received.filter((each) => each.is('multipart') && each.readableFlowing);
  const start = () => startUpload(site, learner, bot);
  const first = await times(3, start);
  await eventually(beingRead).toHaveLength(3);
  const waiting = await times(3, start);
  const last = start();
  last.finish();

  const small = await learner.upload(`/bots/${bot.id}/sources`, 'small.txt', 'Neap');
  expect(small.status).toBe(201);
  expect(beingRead().filter((each) => !each.get('Content-Length'))).toHaveLength(3);

  for (const upload of [...waiting, ...first]) upload.leave();
  expect(await last.outcome).toBe(201);
});
