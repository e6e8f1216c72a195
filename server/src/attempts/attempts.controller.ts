import {
  attemptInputSchema,
  attemptQuerySchema,
  attemptSchema,
  pageOf,
  type AttemptInput,
  type AttemptQuery,
} from '@lorefinch/core';
import { Body, Controller, Get, HttpStatus, Post, Query } from '@nestjs/common';
import { Caller } from '../auth/access.decorators.ts';
import { Answers } from '../http/openapi.ts';
import type { UserEntity } from '../users/user.entity.ts';
import { AttemptsService } from './attempts.service.ts';

@Controller('attempts')
export class AttemptsController {
  constructor(private readonly attempts: AttemptsService) {}

  @Get()
  @Answers(pageOf(attemptSchema))
  list(@Caller() user: UserEntity, @Query({ schema: attemptQuerySchema }) query: AttemptQuery) {
    return this.attempts.list(user.id, query);
  }

  @Post()
  @Answers(attemptSchema, HttpStatus.CREATED)
  create(@Caller() user: UserEntity, @Body({ schema: attemptInputSchema }) input: AttemptInput) {
    return this.attempts.create(user.id, input);
  }
}
