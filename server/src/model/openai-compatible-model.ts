import { Agent, request } from 'undici';
import { Answer } from './answer.ts';
import { toWireMessages } from './conversation.ts';
import { Habits } from './habits.ts';
import { LanguageModel, type ModelRequest, type ModelResult } from './language-model.ts';
import { connectionFailure, RejectedRequestError, TokenLimitFieldError } from './provider-error.ts';
import { readAnswer } from './read-answer.ts';
import { isWorthRetrying, pauseAfter } from './retry.ts';
import { Watchdog, type Timeouts } from './watchdog.ts';

export interface ModelSettings extends Timeouts {
  baseUrl: string;
  name: string;
  apiKey?: string;
  maxOutputTokens: number;
}

type Call = ModelRequest & Required<Pick<ModelRequest, 'onText'>>;

/** The form of request that a provider accepts. */
interface Dialect {
  tokenLimitField: 'max_tokens' | 'max_completion_tokens';
  takesFormat: boolean;
}

/** Talks to any server that offers OpenAI's chat-completions API. */
export class OpenAiCompatibleModel extends LanguageModel {
  // An Agent opens as many connections as there are calls. The time-outs are the watchdog's.
  private readonly dispatcher = new Agent({ headersTimeout: 0, bodyTimeout: 0 });
  private readonly url: URL;
  // Some servers ignore the newer field and others refuse the two together, so it is sent only
  // once a provider has asked for it.
  private readonly dialect: Dialect = { tokenLimitField: 'max_tokens', takesFormat: true };
  private readonly habits = new Habits();

  constructor(private readonly settings: ModelSettings) {
    super();
    this.url = new URL(settings.baseUrl);
    this.url.pathname = `${this.url.pathname.replace(/\/$/, '')}/chat/completions`;
  }

  override async complete({
    onText,
    mayRetry = true,
    ...prompt
  }: ModelRequest): Promise<ModelResult> {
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
        if (!mayRetry || text !== '' || !isWorthRetrying(error)) throw error;
        await pauseAfter(error, signal);
        return this.negotiate(call);
      });
    } catch (error) {
      if (signal.aborted) return { ending: 'stopped', text };
      throw error;
    }
  }

  /** Gives up what the provider rejects, and remembers that once it has led to an answer. */
  private async negotiate(call: Call, concessions: Partial<Dialect> = {}): Promise<ModelResult> {
    const dialect = { ...this.dialect, ...concessions };
    const onText = (piece: string) => {
      Object.assign(this.dialect, concessions);
      call.onText(piece);
    };
    try {
      return await this.ask({ ...call, onText }, dialect);
    } catch (error) {
      if (error instanceof TokenLimitFieldError && dialect.tokenLimitField === 'max_tokens')
        return this.negotiate(call, { ...concessions, tokenLimitField: 'max_completion_tokens' });
      if (error instanceof RejectedRequestError && call.format && dialect.takesFormat)
        return this.negotiate(call, { ...concessions, takesFormat: false });
      throw error;
    }
  }

  private async ask(call: Call, { tokenLimitField, takesFormat }: Dialect): Promise<ModelResult> {
    if (!call.signal.aborted) await call.beforeCall?.();
    call.signal.throwIfAborted();
    const { name, maxOutputTokens } = this.settings;
    const format = takesFormat ? call.format : undefined;
    const body = {
      model: name,
      messages: toWireMessages(call.system, call.messages),
      stream: true,
      [tokenLimitField]: maxOutputTokens,
      response_format: format && { type: 'json_schema', json_schema: { ...format, strict: true } },
    };
    const answer = new Answer({
      maxTokens: maxOutputTokens,
      habits: this.habits,
      isProse: !call.format,
      onText: call.onText,
    });
    const watchdog = new Watchdog(this.settings, call.signal);
    try {
      const response = await this.post(body, watchdog.signal);
      return await readAnswer(response, answer, watchdog);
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
