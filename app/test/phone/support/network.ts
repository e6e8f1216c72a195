// The native halves of XMLHttpRequest and expo/fetch, over Node's sockets.
import { Buffer } from 'node:buffer';
import { EventEmitter } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { system } from './system';

const BOUNDARY = 'boundary-between-parts';
// So short that characters and events are split between chunks.
const CHUNK_BYTES = 7;

function send(url, { headers, ...options }, body = '') {
  const sized = { ...headers, 'content-length': Buffer.byteLength(body) };
  return new Promise((resolve, reject) =>
    request(url, { ...options, headers: sized, agent: false }, resolve)
      .on('error', reject)
      .end(body),
  );
}

function multipart(parts) {
  const { File } = require('expo-file-system');
  const lines = parts.flatMap(({ headers, string, uri }) => [
    `--${BOUNDARY}`,
    ...Object.entries(headers).map((header) => header.join(': ')),
    '',
    string ?? new File(uri).textSync(),
  ]);
  return [...lines, `--${BOUNDARY}--`].join('\r\n');
}

const events = new EventEmitter().setMaxListeners(0);
const tell = (name, event) => system.isOn && events.emit(name, event);
let lastId = 0;

export const networking = {
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },

  async sendRequest(method, _tracking, url, given, data, _type, _increments, _timeout, onSent) {
    const id = ++lastId;
    onSent(id);
    const parts = data?.getParts?.();
    const type = parts && { 'content-type': `multipart/form-data; boundary=${BOUNDARY}` };
    const body = parts ? multipart(parts) : (data ?? '');
    try {
      const answer = await send(url, { method, headers: { ...given, ...type } }, body);
      tell('didReceiveNetworkResponse', [id, answer.statusCode, answer.headers, url]);
      tell('didReceiveNetworkData', [id, await text(answer)]);
      tell('didCompleteNetworkResponse', [id, '', false]);
    } catch (error) {
      tell('didCompleteNetworkResponse', [id, String(error), false]);
    }
  },

  abortRequest: () => undefined,
};

let streamsMayEnd;

/** Keeps every stream open after its last byte, until the function that it returns is called. */
export function holdStreams() {
  let release;
  streamsMayEnd = new Promise((resolve) => (release = resolve));
  return release;
}

export const createFetchModule = ({ SharedObject }) => ({
  NativeRequest: class {
    connection = new AbortController();

    constructor(response) {
      this.response = response;
    }

    async start(url, { method, headers }, body) {
      const { signal } = this.connection;
      const options = { method, signal, headers: Object.fromEntries(headers) };
      this.response.answer = await send(url, options, Buffer.from(body ?? []));
    }

    cancel() {
      this.connection.abort();
    }
  },

  NativeResponse: class extends SharedObject {
    get status() {
      return this.answer.statusCode;
    }

    get _rawHeaders() {
      return Object.entries(this.answer.headers);
    }

    text() {
      return text(this.answer);
    }

    async startStreaming() {
      this.relay().catch((error) => this.emit('didFailWithError', String(error)));
      return null;
    }

    async relay() {
      for await (const bytes of this.answer) {
        for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
          this.emit('didReceiveResponseData', new Uint8Array(bytes.subarray(at, at + CHUNK_BYTES)));
        }
      }
      await streamsMayEnd;
      this.emit('didComplete');
    }
  },
});
