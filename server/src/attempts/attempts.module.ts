import { Module } from '@nestjs/common';
import { ChangesModule } from '../changes/changes.module.ts';
import { UsageModule } from '../usage/usage.module.ts';
import { AttemptsController } from './attempts.controller.ts';
import { AttemptsService } from './attempts.service.ts';
import { ReportsController } from './reports.controller.ts';
import { ReportsService } from './reports.service.ts';

@Module({
  imports: [ChangesModule, UsageModule],
  controllers: [AttemptsController, ReportsController],
  providers: [AttemptsService, ReportsService],
  exports: [AttemptsService, ReportsService],
})
export class AttemptsModule {}
