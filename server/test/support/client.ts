import { randomUUID } from 'node:crypto';
import { EventSourceParserStream } from 'eventsource-parser/stream';
import { expect } from 'vitest';

export const PASSWORD = 'neap tide at noon';

const turn = (text, id, fields = {}) => ({ messages: [{ id, role: 'user', text }], ...fields });

/** A caller of the API: signed in if given a token. */
export function clientOf(origin, token?) {
  const send = (method, path, body?, { headers, ...init } = {}) =>
    fetch(origin + path, {
      method,
      body: JSON.stringify(body),
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
      ...init,
    });

  async function request(method, path, body?, init?) {
    const response = await send(method, path, body, init);
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  }

  const read = async (path) => (await request('GET', path)).body;
  const post = (path, body?) => request('POST', path, body);

  async function stream(bot, text, id = randomUUID(), fields = {}) {
    const stopper = new AbortController();
    const response = await send('POST', `/bots/${bot.id}/chat`, turn(text, id, fields), {
      headers: { Accept: 'text/event-stream' },
      signal: stopper.signal,
    });
    let events;
    async function next() {
      events ??= response.body
        .pipeThrough(new TextDecoderStream())
        .pipeThrough(new EventSourceParserStream())
        .getReader();
      const { value } = await events.read();
      return value && { event: value.event, data: JSON.parse(value.data) };
    }
    async function rest() {
      const event = await next();
      return event ? [event, ...(await rest())] : [];
    }
    return { id, response, next, rest, stop: () => stopper.abort() };
  }

  async function upload(path, name, content, { id = randomUUID(), field = 'file' } = {}) {
    const body = new FormData();
    body.set('id', id);
    body.set(field, new Blob([content]), name);
    const headers = { Authorization: `Bearer ${token}` };
    const response = await fetch(origin + path, { method: 'POST', body, headers });
    return { status: response.status, body: await response.json() };
  }

  /** A caller with a new account. */
  async function signUp(fields = {}) {
    const account = { email: `${randomUUID()}@example.org`, password: PASSWORD, ...fields };
    const { body } = await post('/auth/signup', account);
    return { ...clientOf(origin, body.token), id: body.user.id, email: body.user.email };
  }

  return {
    token,
    signUp,
    upload,
    request,
    read,
    post,
    stream,
    get: (path) => request('GET', path),
    patch: (path, body) => request('PATCH', path, body),
    delete: (path) => request('DELETE', path),
    chat: (bot, text, id = randomUUID(), fields = {}) =>
      post(`/bots/${bot.id}/chat`, turn(text, id, fields)),
    regenerate: ({ botId, text, id }, init?) =>
      request('POST', `/bots/${botId}/chat`, { ...turn(text, id), regenerate: true }, init),
    makeBot: async (fields = {}) =>
      (await post('/bots', { name: 'Tides', subject: 'Geography', style: 'simple', ...fields }))
        .body,
    /** Oldest first. */
    thread: async (bot) => (await read(`/messages?botId=${bot.id}&limit=200`)).items.reverse(),
    callsUsed: async () => (await read('/usage')).aiCalls,
    /** The same caller at another server. */
    at: (server) => clientOf(server.origin, token),
  };
}

export const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** For what the server does after it has answered, or unasked. */
export const eventually = (read) => expect.poll(read, { timeout: 20_000, interval: 20 });

export const textsOf = (messages) => messages.map((message) => message.text ?? message.content);

/** How many of the answers have each status. */
export function tally(answers) {
  const counts = {};
  for (const { status } of answers) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
