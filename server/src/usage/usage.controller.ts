import { usageSchema } from '@lorefinch/core';
import { Controller, Get } from '@nestjs/common';
import type { UserEntity } from '../entities/user.entity.ts';
import { Caller } from '../http/access.decorators.ts';
import { Answers } from '../http/openapi.ts';
import { UsageService } from './usage.service.ts';

@Controller('usage')
export class UsageController {
  constructor(private readonly usage: UsageService) {}

  @Get()
  @Answers(usageSchema)
  today(@Caller() user: UserEntity) {
    return this.usage.today(user);
  }
}
