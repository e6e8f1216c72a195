/** Providers differ in what they leave out, so no part of their JSON is taken on trust. */
export const field = (value: unknown, key: string | number): unknown =>
  typeof value === 'object' && value !== null ? Reflect.get(value, key) : undefined;

export const textOf = (value: unknown) => (typeof value === 'string' ? value : '');

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Most providers wrap an error in `{error}`. vLLM has also sent it bare. */
export const errorIn = (payload: unknown) =>
  field(payload, 'object') === 'error' ? payload : field(payload, 'error');

/** Mistral's reasoning models send a list of parts, in which only the answer's have a `text`. */
const answerIn = (content: unknown) =>
  Array.isArray(content)
    ? content.map((part) => textOf(field(part, 'text'))).join('')
    : textOf(content);

/** Reads a streamed chunk, or the whole completion of a server that doesn't stream. */
export function readChoice(payload: unknown) {
  const choice = field(field(payload, 'choices'), 0);
  const delta = field(choice, 'delta') ?? field(choice, 'message');
  const content = field(delta, 'content');
  const refusal = textOf(field(delta, 'refusal'));
  return {
    text: answerIn(content),
    refusal,
    hasTokens: Boolean(
      content || refusal || field(delta, 'reasoning') || field(delta, 'reasoning_content'),
    ),
    finishReason: textOf(field(choice, 'finish_reason')),
  };
}
