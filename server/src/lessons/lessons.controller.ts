import { botSchema, idParamsSchema, lessonStatsSchema, type IdParams } from '@lorefinch/core';
import { Controller, Delete, Get, Param, Post } from '@nestjs/common';
import type { UserEntity } from '../entities/user.entity.ts';
import { Caller } from '../http/access.decorators.ts';
import { Answers } from '../http/openapi.ts';
import { LessonsService } from './lessons.service.ts';

@Controller('bots/:id')
export class LessonsController {
  constructor(private readonly lessons: LessonsService) {}

  @Post('publish')
  @Answers(botSchema)
  publish(@Caller() user: UserEntity, @Param({ schema: idParamsSchema }) { id }: IdParams) {
    return this.lessons.publish(user.id, id);
  }

  @Delete('publish')
  @Answers(botSchema)
  unpublish(@Caller() user: UserEntity, @Param({ schema: idParamsSchema }) { id }: IdParams) {
    return this.lessons.unpublish(user.id, id);
  }

  @Get('stats')
  @Answers(lessonStatsSchema)
  stats(@Caller() user: UserEntity, @Param({ schema: idParamsSchema }) { id }: IdParams) {
    return this.lessons.stats(user.id, id);
  }
}
