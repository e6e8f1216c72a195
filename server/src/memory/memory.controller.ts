import {
  botSchema,
  idParamsSchema,
  memoryInputSchema,
  type IdParams,
  type MemoryInput,
} from '@lorefinch/core';
import { Body, Controller, Param, Put } from '@nestjs/common';
import type { UserEntity } from '../entities/user.entity.ts';
import { Caller } from '../http/access.decorators.ts';
import { Answers } from '../http/openapi.ts';
import { MemoryService } from './memory.service.ts';

@Controller('bots/:id/memory')
export class MemoryController {
  constructor(private readonly memory: MemoryService) {}

  @Put()
  @Answers(botSchema)
  edit(
    @Caller() user: UserEntity,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: memoryInputSchema }) input: MemoryInput,
  ) {
    return this.memory.edit(user.id, id, input);
  }
}
