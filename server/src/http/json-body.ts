import { MAX_JSON_BYTES, problem } from '@lorefinch/core';
import { json, type RequestHandler } from 'express';
import { ApiError } from './api-error.ts';

const parseJson: RequestHandler = json({ limit: MAX_JSON_BYTES });

function refusalOf(error: Error): ApiError {
  return 'type' in error && error.type === 'entity.too.large'
    ? ApiError.ofFields({ body: problem('too_high', `${MAX_JSON_BYTES} bytes`) }, 'too_large')
    : ApiError.ofFields({ body: problem('wrong_type', 'a JSON object in UTF-8') });
}

export const jsonBody: RequestHandler = (request, response, next) => {
  parseJson(request, response, (error?: unknown) =>
    next(error instanceof Error ? refusalOf(error) : undefined),
  );
};
