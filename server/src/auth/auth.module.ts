import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { ChangesModule } from '../changes/changes.module.ts';
import { ThrottleModule } from '../throttle/throttle.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { AuthController } from './auth.controller.ts';
import { AuthService } from './auth.service.ts';
import { PasswordResetService } from './password-reset.service.ts';
import { SessionGuard } from './session.guard.ts';
import { SessionsService } from './sessions.service.ts';

@Module({
  imports: [ChangesModule, ThrottleModule, UsersModule],
  controllers: [AuthController],
  providers: [
    AuthService,
    PasswordResetService,
    SessionsService,
    { provide: APP_GUARD, useClass: SessionGuard },
  ],
  exports: [SessionsService],
})
export class AuthModule {}
