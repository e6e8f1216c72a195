import {
  attemptInputSchema,
  attemptQuerySchema,
  attemptSchema,
  pageOf,
  type AttemptInput,
  type AttemptQuery,
} from '@lorefinch/core';
import { Body, Controller, Get, HttpStatus, Post, Query } from '@nestjs/common';
import type { UserEntity } from '../entities/user.entity.ts';
import { Caller } from '../http/access.decorators.ts';
import { Answers } from '../http/openapi.ts';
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
