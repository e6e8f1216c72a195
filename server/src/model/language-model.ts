export interface ModelMessage {
  role: 'user' | 'assistant';
  text: string;
}

export interface ResponseFormat {
  name: string;
  /** JSON Schema, with every object closed and every field required. */
  schema: object;
}

export interface ModelRequest {
  system: string;
  /** Oldest first. Roles need not alternate. */
  messages: ModelMessage[];
  signal: AbortSignal;
  /** Called with each piece of the answer as it arrives. Reasoning is left out. */
  onText?: (text: string) => void;
  /** Sent to a provider that takes one. The answer may still be of any form. */
  format?: ResponseFormat;
  /** False for a caller that counts its calls, and so retries by itself. */
  mayRetry?: boolean;
  /** Awaited before each request to the provider, retries included. It forbids one by throwing. */
  beforeCall?: () => Promise<void>;
}

export interface ModelResult {
  /** `cut`: the model ran out of tokens. `stopped`: the signal aborted the call. */
  ending: 'complete' | 'cut' | 'stopped' | 'refused';
  /**
   * What `onText` was given, less any that turned out to be reasoning. For a refusal, the provider's
   * words, which may be none.
   */
  text: string;
}

/** The provider gave no usable answer. The message is safe to log: it quotes no conversation. */
export class ModelUnavailableError extends Error {
  override readonly name = 'ModelUnavailableError';
}

export abstract class LanguageModel {
  /** @throws ModelUnavailableError */
  abstract complete(request: ModelRequest): Promise<ModelResult>;
}
