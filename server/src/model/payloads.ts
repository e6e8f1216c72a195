import { StringDecoder } from 'node:string_decoder';
import { createParser } from 'eventsource-parser';
import type { Dispatcher } from 'undici';
import { ModelUnavailableError } from './language-model.ts';
import { connectionFailure } from './provider-error.ts';
import { parseJson } from './wire.ts';

type Body = Dispatcher.ResponseData['body'];

/** The event that closes a stream. */
export const DONE = '[DONE]';

const MAX_PAYLOAD_LENGTH = 1024 * 1024;
const DRAIN_MS = 100;

const oversized = () => new ModelUnavailableError('The model sent an oversized message.');

/** Lets a body that is about to end do so, which keeps its connection for the next call. */
function release(body: Body): void {
  if (body.destroyed) return;
  const timer = setTimeout(() => body.destroy(), DRAIN_MS);
  void body.dump().finally(() => clearTimeout(timer));
}

async function* textIn(body: Body): AsyncGenerator<string> {
  const decoder = new StringDecoder();
  try {
    for await (const bytes of body.iterator({ destroyOnReturn: false })) {
      yield decoder.write(bytes as Buffer);
    }
  } catch (error) {
    throw connectionFailure(error);
  } finally {
    release(body);
  }
}

async function* eventsIn(body: Body): AsyncGenerator<unknown[]> {
  const batch: unknown[] = [];
  const parser = createParser({
    maxBufferSize: MAX_PAYLOAD_LENGTH,
    onEvent({ data }) {
      if (data !== '') batch.push(data === DONE ? DONE : parseJson(data));
    },
    onError({ type, field, value = '' }) {
      if (type === 'max-buffer-size-exceeded') throw oversized();
      // Older llama.cpp builds report a failure in a field of their own.
      if (field === 'error') batch.push({ error: parseJson(value) ?? {} });
    },
  });
  for await (const text of textIn(body)) {
    parser.feed(text);
    yield batch.splice(0);
  }
  // The last event may lack the blank line that ends it.
  parser.feed('\n\n');
  yield batch;
}

async function* wholeOf(body: Body): AsyncGenerator<unknown[]> {
  let whole = '';
  for await (const text of textIn(body)) {
    whole += text;
    if (whole.length > MAX_PAYLOAD_LENGTH) throw oversized();
  }
  yield [parseJson(whole)];
}

/** A response's JSON values, in a batch for each read. What is no JSON comes as `undefined`. */
export const payloadsOf = ({ headers, body }: Dispatcher.ResponseData) =>
  headers['content-type']?.includes('application/json') ? wholeOf(body) : eventsIn(body);
