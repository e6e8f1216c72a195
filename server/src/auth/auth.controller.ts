import {
  resetConfirmSchema,
  resetRequestSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
  type ResetConfirmInput,
  type ResetRequestInput,
  type SignInInput,
  type SignUpInput,
} from '@lorefinch/core';
import { Body, Controller, HttpStatus, Post } from '@nestjs/common';
import type { SessionEntity } from '../entities/session.entity.ts';
import { CallerSession, Public } from '../http/access.decorators.ts';
import { Answers, AnswersNothing } from '../http/openapi.ts';
import { AuthService } from './auth.service.ts';
import { PasswordResetService } from './password-reset.service.ts';
import { SessionsService } from './sessions.service.ts';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly sessions: SessionsService,
    private readonly resets: PasswordResetService,
  ) {}

  @Post('signup')
  @Public()
  @Answers(sessionSchema, HttpStatus.CREATED)
  signUp(@Body({ schema: signUpSchema }) input: SignUpInput) {
    return this.auth.signUp(input);
  }

  @Post('login')
  @Public()
  @Answers(sessionSchema)
  signIn(@Body({ schema: signInSchema }) input: SignInInput) {
    return this.auth.signIn(input);
  }

  @Post('logout')
  @AnswersNothing()
  signOut(@CallerSession() session: SessionEntity) {
    return this.sessions.end(session);
  }

  @Post('reset')
  @Public()
  @AnswersNothing()
  requestReset(@Body({ schema: resetRequestSchema }) input: ResetRequestInput) {
    return this.resets.request(input);
  }

  @Post('reset/confirm')
  @Public()
  @AnswersNothing()
  confirmReset(@Body({ schema: resetConfirmSchema }) input: ResetConfirmInput) {
    return this.resets.confirm(input);
  }
}
