import { progressSchema } from '@lorefinch/core';
import { Controller, Get } from '@nestjs/common';
import { Caller } from '../auth/access.decorators.ts';
import { Answers } from '../http/openapi.ts';
import type { UserEntity } from '../users/user.entity.ts';
import { ProgressService } from './progress.service.ts';

@Controller('progress')
export class ProgressController {
  constructor(private readonly progress: ProgressService) {}

  @Get()
  @Answers(progressSchema)
  get(@Caller() user: UserEntity) {
    return this.progress.of(user);
  }
}
