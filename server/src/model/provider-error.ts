import { ModelUnavailableError } from './language-model.ts';
import { field, textOf } from './wire.ts';

const SETTING_TO_CHECK: Partial<Record<number, string>> = {
  401: 'MODEL_API_KEY',
  403: 'MODEL_API_KEY',
  404: 'MODEL_BASE_URL and MODEL_NAME',
};

const NAMES_FORMAT = /response_format|json_schema/;
const IDENTIFIER = /^[\w.-]{1,60}$/;

/** A failure that a second try may not meet. */
export class TransientModelError extends ModelUnavailableError {
  constructor(
    message: string,
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

/** The provider refused `max_tokens`, as OpenAI's reasoning models do. */
export class TokenLimitFieldError extends ModelUnavailableError {}

/** The provider took exception to something in the request. Few say clearly to what. */
export class RejectedRequestError extends ModelUnavailableError {}

/** An error's own words may quote the conversation, so only its identifiers are passed on. */
function labelsOf(error: unknown): string {
  const labels = [field(error, 'type'), field(error, 'code')]
    .map(textOf)
    .filter((label) => IDENTIFIER.test(label));
  return labels.length > 0 ? ` (${labels.join(', ')})` : '';
}

export const connectionFailure = (error: unknown) =>
  new TransientModelError(`The connection to the model failed${labelsOf(error)}.`);

/** Sorts an error that the provider reported, by HTTP status or inside a 200. */
export function reportedFailure(error: unknown, httpStatus: number, retryAfterMs: number) {
  const code = field(error, 'code');
  const status = httpStatus === 200 && typeof code === 'number' ? code : httpStatus;
  const setting = SETTING_TO_CHECK[status];
  const advice = setting ? ` Check ${setting}.` : '';
  const message = `The model reported an error with status ${status}${labelsOf(error)}.${advice}`;

  const words = textOf(field(error, 'message') ?? error);
  if (status === 400 && words.includes('max_completion_tokens')) {
    return new TokenLimitFieldError(message);
  }
  if (status === 400 || status === 422 || NAMES_FORMAT.test(words)) {
    return new RejectedRequestError(message);
  }
  const isLasting = status >= 300 && status < 500 && status !== 408 && status !== 429;
  return isLasting
    ? new ModelUnavailableError(message)
    : new TransientModelError(message, retryAfterMs);
}
