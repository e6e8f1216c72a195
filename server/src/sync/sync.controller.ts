import { syncPageSchema, syncQuerySchema, type SyncQuery } from '@lorefinch/core';
import { Controller, Get, Query } from '@nestjs/common';
import { Caller } from '../auth/access.decorators.ts';
import { Answers } from '../http/openapi.ts';
import type { UserEntity } from '../users/user.entity.ts';
import { SyncService } from './sync.service.ts';

@Controller('sync')
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Get()
  @Answers(syncPageSchema)
  page(@Caller() user: UserEntity, @Query({ schema: syncQuerySchema }) { cursor }: SyncQuery) {
    return this.sync.page(user, cursor);
  }
}
