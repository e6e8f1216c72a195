import {
  botSchema,
  idParamsSchema,
  joinInputSchema,
  lessonPreviewSchema,
  type IdParams,
  type JoinInput,
} from '@lorefinch/core';
import { Body, Controller, Delete, Param, Post } from '@nestjs/common';
import type { UserEntity } from '../entities/user.entity.ts';
import { Caller } from '../http/access.decorators.ts';
import { Answers, AnswersNothing } from '../http/openapi.ts';
import { MembershipsService } from './memberships.service.ts';

@Controller()
export class MembershipsController {
  constructor(private readonly memberships: MembershipsService) {}

  @Post('join/preview')
  @Answers(lessonPreviewSchema)
  preview(@Caller() user: UserEntity, @Body({ schema: joinInputSchema }) { code }: JoinInput) {
    return this.memberships.preview(user.id, code);
  }

  @Post('join')
  @Answers(botSchema)
  join(@Caller() user: UserEntity, @Body({ schema: joinInputSchema }) { code }: JoinInput) {
    return this.memberships.join(user.id, code);
  }

  @Delete('bots/:id/membership')
  @AnswersNothing()
  leave(@Caller() user: UserEntity, @Param({ schema: idParamsSchema }) { id }: IdParams) {
    return this.memberships.leave(user.id, id);
  }
}
