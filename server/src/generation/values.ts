import { clip, isBlank, MAX_LENGTH, parseInput } from '@lorefinch/core';
import type { Schema } from 'yup';
import { oneLine } from '../prompts/sections.ts';

/** Blank, or only the dots of a form that was never filled in. */
const isPlaceholder = (text: string) => isBlank(text.replace(/\.{3}|…/, ''));

/** A year or a sum's answer often comes as a number. */
export function asText(value: unknown): string {
  const text = ['string', 'number', 'boolean'].includes(typeof value) ? String(value).trim() : '';
  return isPlaceholder(text) ? '' : text;
}

export function ifValid<Value>(schema: Schema<Value>, input: unknown): Value | undefined {
  const parsed = parseInput(schema, input);
  return parsed.ok ? parsed.value : undefined;
}

export const titleOr = (topic: string, title?: string) =>
  clip(oneLine(asText(title) || topic), MAX_LENGTH.title);
