import { userPatchSchema, userSchema, type User, type UserPatch } from '@lorefinch/core';
import { Body, Controller, Get, Patch } from '@nestjs/common';
import { toUser, type UserEntity } from '../entities/user.entity.ts';
import { Caller } from '../http/access.decorators.ts';
import { Answers } from '../http/openapi.ts';
import { UsersService } from './users.service.ts';

@Controller('me')
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Get()
  @Answers(userSchema)
  get(@Caller() user: UserEntity): User {
    return toUser(user);
  }

  @Patch()
  @Answers(userSchema)
  update(@Caller() user: UserEntity, @Body({ schema: userPatchSchema }) patch: UserPatch) {
    return this.users.update(user.id, patch);
  }
}
