import {
  botInputSchema,
  botPatchSchema,
  botSchema,
  idParamsSchema,
  pageOf,
  pageQuerySchema,
  type BotInput,
  type BotPatch,
  type IdParams,
  type PageQuery,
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
import { BotsService } from './bots.service.ts';

@Controller('bots')
export class BotsController {
  constructor(private readonly bots: BotsService) {}

  @Get()
  @Answers(pageOf(botSchema))
  list(@Caller() user: UserEntity, @Query({ schema: pageQuerySchema }) query: PageQuery) {
    return this.bots.list(user.id, query);
  }

  @Post()
  @Answers(botSchema, HttpStatus.CREATED)
  create(@Caller() user: UserEntity, @Body({ schema: botInputSchema }) input: BotInput) {
    return this.bots.create(user.id, input);
  }

  @Get(':id')
  @Answers(botSchema)
  get(@Caller() user: UserEntity, @Param({ schema: idParamsSchema }) { id }: IdParams) {
    return this.bots.get(user.id, id);
  }

  @Patch(':id')
  @Answers(botSchema)
  update(
    @Caller() user: UserEntity,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: botPatchSchema }) patch: BotPatch,
  ) {
    return this.bots.update(user.id, id, patch);
  }

  @Delete(':id')
  @AnswersNothing()
  remove(@Caller() user: UserEntity, @Param({ schema: idParamsSchema }) { id }: IdParams) {
    return this.bots.remove(user.id, id);
  }
}
