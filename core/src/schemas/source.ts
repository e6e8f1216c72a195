import { array, number, object, string, type InferType } from 'yup';
import { MAX_LENGTH } from '../limits.ts';
import {
  choice,
  count,
  instant,
  record,
  requiredText,
  requiredUuid,
  uuid,
} from '../validation/fields.ts';

const SOURCE_FORMATS = ['text', 'pdf', 'docx', 'pptx'] as const;

/** Why a file or text was not taken as material. An error gives it as `reason`. */
export const REFUSAL_REASONS = [
  'scanned',
  'locked',
  'damaged',
  'old_format',
  'unknown_format',
  'encoding',
  'empty',
  'too_complex',
  'file_too_large',
  'too_many_pages',
  'material_full',
] as const;

export const pastedSourceInputSchema = record({
  id: uuid(),
  name: requiredText(MAX_LENGTH.title),
  text: requiredText(MAX_LENGTH.material),
});

export const sourceParamsSchema = record({ id: requiredUuid(), sourceId: requiredUuid() });

export const sourceSchema = object({
  id: requiredUuid(),
  botId: requiredUuid(),
  name: string().defined(),
  format: choice(SOURCE_FORMATS).defined(),
  /** Pages or slides, where the format has them. */
  pages: number().nullable().defined(),
  /** Those of them that gave no text, such as scans, counted from 1. */
  textlessPages: array(count()).defined(),
  characters: count(),
  /** The start of what was read. */
  preview: string().defined(),
  createdAt: instant().defined(),
});

export const citationSchema = object({
  number: count(),
  sourceName: string().defined(),
  format: choice(SOURCE_FORMATS).defined(),
  /** The page or, in a presentation, the slide. */
  page: number().nullable().defined(),
  quote: string().defined(),
});

export type SourceFormat = (typeof SOURCE_FORMATS)[number];
export type RefusalReason = (typeof REFUSAL_REASONS)[number];
export type PastedSourceInput = InferType<typeof pastedSourceInputSchema>;
export type SourceParams = InferType<typeof sourceParamsSchema>;
export type Source = InferType<typeof sourceSchema>;
export type Citation = InferType<typeof citationSchema>;
