import { parseInput } from '@lorefinch/core';
import { Injectable, type ArgumentMetadata, type PipeTransform } from '@nestjs/common';
import { Schema } from 'yup';
import { ApiError } from './api-error.ts';

export function requireValid<Value>(schema: Schema<Value>, input: unknown): Value {
  const parsed = parseInput(schema, input);
  if (!parsed.ok) throw ApiError.ofFields(parsed.problems);
  return parsed.value;
}

/** Checks each body, query and set of path parameters against the schema in its decorator. */
@Injectable()
export class ValidationPipe implements PipeTransform {
  transform(input: unknown, { type, schema }: ArgumentMetadata): unknown {
    if (type === 'custom') return input;
    if (!(schema instanceof Schema)) throw new Error(`A route takes its ${type} without a schema.`);
    return requireValid(schema as Schema<unknown>, input);
  }
}
