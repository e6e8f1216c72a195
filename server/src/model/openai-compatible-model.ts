import { setTimeout as sleep } from 'node:timers/promises';
import { Agent, request } from 'undici';
import { Answer } from './answer.ts';
import { toWireMessages } from './conversation.ts';
import { LanguageModel, type ModelRequest, type ModelResult } from './language-model.ts';
import { connectionFailure, TokenLimitFieldError, TransientModelError } from './provider-error.ts';
import { readAnswer } from './read-answer.ts';
import { Watchdog, type Timeouts } from './watchdog.ts';

export interface ModelSettings extends Timeouts {
  baseUrl: string;
  name: string;
  apiKey?: string;
  maxOutputTokens: number;
}

type Call = Required<ModelRequest>;
type TokenLimitField = 'max_tokens' | 'max_completion_tokens';

const RETRY_PAUSE_MS = 150;
const LONGEST_RETRY_AFTER_MS = 5_000;

/** Spread out, so that a class whose calls failed together doesn't retry together. */
const pauseAfter = ({ retryAfterMs }: TransientModelError) =>
  retryAfterMs + RETRY_PAUSE_MS * (1 + Math.random());

const isWorthRetrying = (error: unknown): error is TransientModelError =>
  error instanceof TransientModelError && error.retryAfterMs <= LONGEST_RETRY_AFTER_MS;

/** Talks to any server that offers OpenAI's chat-completions API. */
export class OpenAiCompatibleModel extends LanguageModel {
  // An Agent opens as many connections as there are calls. The time-outs are the watchdog's.
  private readonly dispatcher = new Agent({ headersTimeout: 0, bodyTimeout: 0 });
  private readonly url: URL;
  // Some servers ignore the newer field and others refuse the two together, so it is sent only
  // once a provider has asked for it.
  private tokenLimitField: TokenLimitField = 'max_tokens';

  constructor(private readonly settings: ModelSettings) {
    super();
    this.url = new URL(settings.baseUrl);
    this.url.pathname = `${this.url.pathname.replace(/\/$/, '')}/chat/completions`;
  }

  override async complete({ onText, ...prompt }: ModelRequest): Promise<ModelResult> {
    const { signal } = prompt;
    let text = '';
    const call: Call = {
      ...prompt,
      onText: (piece) => {
        text += piece;
        onText?.(piece);
      },
    };
    try {
      return await this.negotiate(call).catch(async (error: unknown) => {
        if (text !== '' || !isWorthRetrying(error)) throw error;
        await sleep(pauseAfter(error), undefined, { signal });
        return this.negotiate(call);
      });
    } catch (error) {
      if (signal.aborted) return { ending: 'stopped', text };
      throw error;
    }
  }

  private async negotiate(call: Call): Promise<ModelResult> {
    const tried = this.tokenLimitField;
    try {
      return await this.ask(call, tried);
    } catch (error) {
      if (!(error instanceof TokenLimitFieldError) || tried !== 'max_tokens') throw error;
      const result = await this.ask(call, 'max_completion_tokens');
      this.tokenLimitField = 'max_completion_tokens';
      return result;
    }
  }

  private async ask(call: Call, tokenLimitField: TokenLimitField): Promise<ModelResult> {
    call.signal.throwIfAborted();
    const { name, maxOutputTokens } = this.settings;
    const body = {
      model: name,
      messages: toWireMessages(call.system, call.messages),
      stream: true,
      [tokenLimitField]: maxOutputTokens,
    };
    const watchdog = new Watchdog(this.settings, call.signal);
    try {
      const response = await this.post(body, watchdog.signal);
      return await readAnswer(response, new Answer(maxOutputTokens, call.onText), watchdog);
    } catch (error) {
      // A time-out looks like a broken connection, but isn't worth a second wait.
      watchdog.signal.throwIfAborted();
      throw error;
    } finally {
      watchdog.dispose();
    }
  }

  private post(body: object, signal: AbortSignal) {
    const { apiKey } = this.settings;
    return request(this.url, {
      method: 'POST',
      dispatcher: this.dispatcher,
      signal,
      headers: {
        'content-type': 'application/json',
        authorization: apiKey ? `Bearer ${apiKey}` : undefined,
      },
      body: JSON.stringify(body),
    }).catch((error: unknown) => {
      throw connectionFailure(error);
    });
  }
}
