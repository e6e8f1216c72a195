import {
  idParamsSchema,
  pageOf,
  pageQuerySchema,
  pastedSourceInputSchema,
  sourceParamsSchema,
  sourceSchema,
  type IdParams,
  type PageQuery,
  type SourceParams,
} from '@lorefinch/core';
import {
  Controller,
  Delete,
  Get,
  HttpStatus,
  Param,
  Post,
  Query,
  UseGuards,
  UseInterceptors,
} from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { Disconnect } from '../http/disconnect.decorator.ts';
import { Answers, AnswersNothing, jsonSchemaOf } from '../http/openapi.ts';
import { BotOwnerGuard } from './bot-owner.guard.ts';
import { SourcesService } from './sources.service.ts';
import { UploadQueue } from './upload-queue.interceptor.ts';
import { SentSource, UploadInterceptor, type NewSource } from './upload.ts';

@Controller('bots/:id/sources')
@UseGuards(BotOwnerGuard)
export class SourcesController {
  constructor(private readonly sources: SourcesService) {}

  @Get()
  @Answers(pageOf(sourceSchema))
  list(
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ) {
    return this.sources.list(id, query);
  }

  @Post()
  @UseInterceptors(UploadQueue, UploadInterceptor)
  @Answers(sourceSchema, HttpStatus.CREATED)
  @ApiOperation({
    requestBody: {
      content: {
        'application/json': { schema: jsonSchemaOf(pastedSourceInputSchema) },
        'multipart/form-data': {
          schema: {
            type: 'object',
            required: ['file'],
            properties: {
              id: { type: 'string', format: 'uuid' },
              name: { type: 'string', description: "Takes the place of the file's own name." },
              file: { type: 'string', format: 'binary' },
            },
          },
        },
      },
    },
  })
  add(
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @SentSource() source: NewSource,
    @Disconnect() signal: AbortSignal,
  ) {
    return this.sources.add(id, source, signal).catch((error: unknown) => {
      // A cancelled upload is no failure, and nobody is left to tell.
      if (!signal.aborted) throw error;
    });
  }

  @Delete(':sourceId')
  @AnswersNothing()
  remove(@Param({ schema: sourceParamsSchema }) { id, sourceId }: SourceParams) {
    return this.sources.remove(id, sourceId);
  }
}
