import {
  accountDeletionSchema,
  passwordChangeSchema,
  type AccountDeletionInput,
  type PasswordChangeInput,
} from '@lorefinch/core';
import { Body, Controller, Delete, Get, Post, Res } from '@nestjs/common';
import type { Response } from 'express';
import type { SessionEntity } from '../entities/session.entity.ts';
import type { UserEntity } from '../entities/user.entity.ts';
import { Caller, CallerSession } from '../http/access.decorators.ts';
import { sendDownload } from '../http/download.ts';
import { Answers, AnswersNothing } from '../http/openapi.ts';
import { AccountService } from './account.service.ts';
import { exportSchema, ExportService } from './export.service.ts';

@Controller('me')
export class AccountController {
  constructor(
    private readonly account: AccountService,
    private readonly exporter: ExportService,
  ) {}

  @Post('password')
  @AnswersNothing()
  changePassword(
    @CallerSession() session: SessionEntity,
    @Body({ schema: passwordChangeSchema }) input: PasswordChangeInput,
  ) {
    return this.account.changePassword(session, input);
  }

  @Get('export')
  @Answers(exportSchema)
  export(@Caller() user: UserEntity, @Res() response: Response) {
    return sendDownload(response, 'lorefinch-export.json', this.exporter.jsonOf(user));
  }

  @Delete()
  @AnswersNothing()
  remove(
    @Caller() user: UserEntity,
    @Body({ schema: accountDeletionSchema }) { password }: AccountDeletionInput,
  ) {
    return this.account.remove(user, password);
  }
}
