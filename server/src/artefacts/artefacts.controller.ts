import {
  artefactInputSchema,
  artefactPatchSchema,
  artefactQuerySchema,
  artefactSchema,
  idParamsSchema,
  pageOf,
  type ArtefactInput,
  type ArtefactPatch,
  type ArtefactQuery,
  type IdParams,
} from '@lorefinch/core';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpStatus,
  Param,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import type { UserEntity } from '../entities/user.entity.ts';
import { Caller } from '../http/access.decorators.ts';
import { Answers, AnswersNothing } from '../http/openapi.ts';
import { ArtefactEditor } from './artefact-editor.service.ts';
import { ArtefactsService } from './artefacts.service.ts';

@Controller('artefacts')
export class ArtefactsController {
  constructor(
    private readonly artefacts: ArtefactsService,
    private readonly editor: ArtefactEditor,
  ) {}

  @Get()
  @Answers(pageOf(artefactSchema))
  list(@Caller() user: UserEntity, @Query({ schema: artefactQuerySchema }) query: ArtefactQuery) {
    return this.artefacts.list(user.id, query);
  }

  @Post()
  @Answers(artefactSchema, HttpStatus.CREATED)
  create(@Caller() user: UserEntity, @Body({ schema: artefactInputSchema }) input: ArtefactInput) {
    return this.artefacts.create(user.id, input);
  }

  @Get(':id')
  @Answers(artefactSchema)
  get(@Caller() user: UserEntity, @Param({ schema: idParamsSchema }) { id }: IdParams) {
    return this.artefacts.get(user.id, id);
  }

  @Patch(':id')
  @Answers(artefactSchema)
  update(
    @Caller() user: UserEntity,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: artefactPatchSchema }) patch: ArtefactPatch,
  ) {
    return this.editor.update(user.id, id, patch);
  }

  @Delete(':id')
  @AnswersNothing()
  remove(@Caller() user: UserEntity, @Param({ schema: idParamsSchema }) { id }: IdParams) {
    return this.editor.remove(user.id, id);
  }

  @Post(':id/share')
  @Answers(artefactSchema)
  share(@Caller() user: UserEntity, @Param({ schema: idParamsSchema }) { id }: IdParams) {
    return this.editor.setShared(user.id, id, true);
  }

  @Delete(':id/share')
  @Answers(artefactSchema)
  unshare(@Caller() user: UserEntity, @Param({ schema: idParamsSchema }) { id }: IdParams) {
    return this.editor.setShared(user.id, id, false);
  }
}
