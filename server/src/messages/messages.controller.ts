import {
  messageInputSchema,
  messageQuerySchema,
  messageSchema,
  pageOf,
  type MessageInput,
  type MessageQuery,
} from '@lorefinch/core';
import { Body, Controller, Get, HttpStatus, Post, Query } from '@nestjs/common';
import type { UserEntity } from '../entities/user.entity.ts';
import { Caller } from '../http/access.decorators.ts';
import { Answers } from '../http/openapi.ts';
import { MessagesService } from './messages.service.ts';

@Controller('messages')
export class MessagesController {
  constructor(private readonly messages: MessagesService) {}

  @Get()
  @Answers(pageOf(messageSchema))
  list(@Caller() user: UserEntity, @Query({ schema: messageQuerySchema }) query: MessageQuery) {
    return this.messages.list(user.id, query);
  }

  @Post()
  @Answers(messageSchema, HttpStatus.CREATED)
  create(@Caller() user: UserEntity, @Body({ schema: messageInputSchema }) input: MessageInput) {
    return this.messages.create(user.id, input);
  }
}
