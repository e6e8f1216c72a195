/// <reference types="multer" />
import {
  clip,
  MAX_FILE_BYTES,
  MAX_LENGTH,
  pastedSourceInputSchema,
  problem,
  type PastedSourceInput,
} from '@lorefinch/core';
import {
  createParamDecorator,
  Injectable,
  PayloadTooLargeException,
  type CallHandler,
  type ExecutionContext,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import type { Request } from 'express';
import { string } from 'yup';
import { ApiError } from '../http/api-error.ts';
import { requireValid } from '../http/validation.pipe.ts';
import { toStorable } from '../model/storable-text.ts';
import { refusal } from './refusal.ts';

export type NewSource = PastedSourceInput | { id?: string; name: string; bytes: Buffer };

/** Room for a form's boundaries, headers and other fields. */
const ENVELOPE_BYTES = 16 * 1024;

const uploadFieldsSchema = pastedSourceInputSchema.pick(['id']).shape({ name: string() });

const FileReader = FileInterceptor('file', {
  defParamCharset: 'utf8',
  limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 8, fieldSize: 1024 },
});

/** Reads a multipart body's `file` into memory. */
@Injectable()
export class UploadInterceptor {
  private readonly reader = new FileReader();

  async intercept(context: ExecutionContext, next: CallHandler) {
    const declared = context.switchToHttp().getRequest<Request>().get('Content-Length');
    if (Number(declared) > MAX_FILE_BYTES + ENVELOPE_BYTES) throw refusal('file_too_large');
    try {
      return await this.reader.intercept(context, next);
    } catch (error) {
      if (error instanceof PayloadTooLargeException) throw refusal('file_too_large');
      throw ApiError.ofFields({ file: problem('wrong_type', 'the one file of a multipart form') });
    }
  }
}

/** The uploaded file or, in a JSON body, the pasted text. */
export const SentSource = createParamDecorator((_data: unknown, context): NewSource => {
  const request = context.switchToHttp().getRequest<Request<unknown, unknown, object>>();
  const { file, body } = request;
  if (!request.is('multipart')) return requireValid(pastedSourceInputSchema, body);
  if (!file) throw ApiError.ofFields({ file: problem('required') });
  const { id, name } = requireValid(uploadFieldsSchema, { ...body });
  return { id, name: shortName(toStorable(name || file.originalname)), bytes: file.buffer };
});

/** Keeps the extension, since a text file is known by it. */
function shortName(name: string): string {
  const [extension = ''] = /\.\w{1,8}$/.exec(name) ?? [];
  const stem = name.slice(0, name.length - extension.length);
  return clip(stem, MAX_LENGTH.title - extension.length) + extension;
}
