import { ERROR_STATUS, REFUSAL_REASONS } from '@lorefinch/core';
import { applyDecorators, HttpCode, HttpStatus, type INestApplication } from '@nestjs/common';
import { ApiResponse, DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import type { AnySchema } from 'yup';

/** Sets a route's status and documents its answer. */
export const Answers = (schema: AnySchema, status = HttpStatus.OK) =>
  applyDecorators(HttpCode(status), ApiResponse({ status, standardSchema: schema }));

export const AnswersNothing = () =>
  applyDecorators(HttpCode(HttpStatus.NO_CONTENT), ApiResponse({ status: HttpStatus.NO_CONTENT }));

export function jsonSchemaOf(schema: AnySchema): object {
  // yup gives every object a default made of its fields' defaults, which is no valid value.
  const isObjectDefault = (key: string, value: unknown) =>
    key === 'default' && typeof value === 'object';
  // A field whose type depends on another comes out with an empty list, which would allow nothing.
  const isNoType = (key: string, value: unknown) =>
    key === 'type' && Array.isArray(value) && value.length === 0;
  const mended = (key: string, value: unknown) =>
    isObjectDefault(key, value) || isNoType(key, value) ? undefined : value;
  return JSON.parse(JSON.stringify(convertSchema(schema), mended)) as object;
}

const textByField = { type: 'object', additionalProperties: { type: 'string' } } as const;

const outline = new DocumentBuilder()
  .setOpenAPIVersion('3.1.0')
  .setTitle('Lorefinch API')
  .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
  .addSecurityRequirements('bearer')
  .addGlobalResponse({
    status: 'default',
    description: 'An error.',
    schema: {
      type: 'object',
      required: ['statusCode', 'code', 'message'],
      properties: {
        statusCode: { type: 'integer' },
        code: { type: 'string', enum: Object.keys(ERROR_STATUS) },
        message: { type: 'string' },
        fields: textByField,
        problems: textByField,
        resetsAt: { type: 'string', format: 'date-time' },
        reason: { type: 'string', enum: [...REFUSAL_REASONS] },
      },
    },
  })
  .build();

/** Serves /openapi.json, made at its first request from the schemas that validate each route. */
export function serveOpenApi(app: INestApplication): void {
  const createDocument = () =>
    SwaggerModule.createDocument(app, outline, {
      standardSchemaConverter: (schema) => ({ schema: jsonSchemaOf(schema as AnySchema) }),
    });
  SwaggerModule.setup('openapi', app, createDocument, {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
}
