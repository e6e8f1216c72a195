import { progressSchema, studyDaySchema, studyInputSchema, type StudyInput } from '@lorefinch/core';
import { Body, Controller, Get, HttpStatus, Post } from '@nestjs/common';
import type { UserEntity } from '../entities/user.entity.ts';
import { Caller } from '../http/access.decorators.ts';
import { Answers } from '../http/openapi.ts';
import { ProgressService } from './progress.service.ts';

@Controller('progress')
export class ProgressController {
  constructor(private readonly progress: ProgressService) {}

  @Get()
  @Answers(progressSchema)
  get(@Caller() user: UserEntity) {
    return this.progress.of(user);
  }

  @Post('days')
  @Answers(studyDaySchema, HttpStatus.CREATED)
  creditDay(@Caller() user: UserEntity, @Body({ schema: studyInputSchema }) input: StudyInput) {
    return this.progress.creditDay(user.id, input);
  }
}
