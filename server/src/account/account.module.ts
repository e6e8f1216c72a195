import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { ChangesModule } from '../changes/changes.module.ts';
import { ThrottleModule } from '../throttle/throttle.module.ts';
import { AccountController } from './account.controller.ts';
import { AccountService } from './account.service.ts';
import { ExportService } from './export.service.ts';

@Module({
  imports: [AuthModule, ChangesModule, ThrottleModule],
  controllers: [AccountController],
  providers: [AccountService, ExportService],
})
export class AccountModule {}
