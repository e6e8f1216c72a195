import { ERROR_STATUS, type ApiErrorBody } from '@lorefinch/core';
import { create, isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { Failure } from '../failure';

const REQUEST_TIMEOUT_MS = 20_000;
// The server sends a keep-alive every 15 s, however slow the model is.
const STREAM_SILENCE_MS = 40_000;

type ByteStream = ReadableStream<Uint8Array>;
type Fetch = (url: string, init: RequestInit) => Promise<Response>;

// axios judges by React Native's Request and Response that streams can't work. Without them, it
// calls the response's `stream()`. It keeps an adapter for ever for each `fetch` that it is given,
// so there is only this one, and each request brings its own as `send`.
const STREAMING = {
  Request: null,
  Response: null,
  fetch: async (address: string, { send, ...init }: RequestInit & { send: Fetch }) => {
    const response = await send(address, init);
    return Object.assign(response, { stream: () => response.body });
  },
} as unknown as AxiosRequestConfig['env'];

export interface Credentials {
  token: string;
  onRejected: () => void;
}

export interface HttpOptions {
  apiUrl: string;
  /** Must be able to stream a response, which React Native's own fetch can't. */
  fetch: Fetch;
  credentials?: Credentials | undefined;
}

const isApiError = (body: unknown): body is ApiErrorBody =>
  typeof body === 'object' &&
  body !== null &&
  'code' in body &&
  Object.hasOwn(ERROR_STATUS, String(body.code));

async function readText(stream: ByteStream, onText: (text: string) => void) {
  const reader = stream.getReader();
  const decoder = new TextDecoder();
  for (let read = await reader.read(); !read.done; read = await reader.read()) {
    onText(decoder.decode(read.value, { stream: true }));
  }
}

export function createHttp({ apiUrl, fetch, credentials }: HttpOptions) {
  // Made for the first request, so that a launch doesn't wait for axios to load.
  let instance: AxiosInstance | undefined;
  const client = () =>
    (instance ??= create({
      baseURL: apiUrl,
      headers: credentials ? { Authorization: `Bearer ${credentials.token}` } : {},
    }));

  function refusal(body: unknown): Failure {
    // Any other answer comes from something in between, such as a proxy or a hotel's Wi-Fi page.
    if (!isApiError(body)) return new Failure('network');
    if (body.code === 'unauthorized') credentials?.onRejected();
    return new Failure(body.code, body);
  }

  async function request<Answer = undefined>(config: AxiosRequestConfig): Promise<Answer> {
    try {
      const response = await client().request<Answer>({
        timeout: REQUEST_TIMEOUT_MS,
        responseType: 'json',
        transitional: { silentJSONParsing: false },
        ...config,
      });
      return response.data;
    } catch (error) {
      throw refusal(isAxiosError(error) ? error.response?.data : undefined);
    }
  }

  /** Posts, and hands over an event stream's text as it comes. */
  async function stream(
    url: string,
    data: unknown,
    stop: AbortSignal,
    onText: (text: string) => void,
  ) {
    const connection = new AbortController();
    const disconnect = () => connection.abort();
    stop.addEventListener('abort', disconnect);
    let silence = setTimeout(disconnect, STREAM_SILENCE_MS);
    const send: Fetch = (address, init) => fetch(address, { ...init, signal: connection.signal });

    try {
      const response = await client().post<ByteStream>(url, data, {
        adapter: 'fetch',
        env: STREAMING,
        fetchOptions: { send },
        responseType: 'stream',
        headers: { Accept: 'text/event-stream' },
        validateStatus: null,
      });
      if (response.status >= 400) {
        let body = '';
        await readText(response.data, (text) => (body += text));
        throw refusal(JSON.parse(body));
      }
      await readText(response.data, (text) => {
        clearTimeout(silence);
        silence = setTimeout(disconnect, STREAM_SILENCE_MS);
        onText(text);
      });
    } catch (cause) {
      disconnect();
      throw cause instanceof Failure ? cause : new Failure('network', { cause });
    } finally {
      clearTimeout(silence);
      stop.removeEventListener('abort', disconnect);
    }
  }

  return { request, stream };
}

export type Http = ReturnType<typeof createHttp>;
