import { syncPageSchema, syncQuerySchema, type SyncQuery } from '@lorefinch/core';
import { Controller, Get, Query } from '@nestjs/common';
import type { UserEntity } from '../entities/user.entity.ts';
import { Caller } from '../http/access.decorators.ts';
import { Answers } from '../http/openapi.ts';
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
