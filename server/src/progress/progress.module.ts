import { Module } from '@nestjs/common';
import { ChangesModule } from '../changes/changes.module.ts';
import { UsageModule } from '../usage/usage.module.ts';
import { ProgressController } from './progress.controller.ts';
import { ProgressService } from './progress.service.ts';

@Module({
  imports: [ChangesModule, UsageModule],
  controllers: [ProgressController],
  providers: [ProgressService],
})
export class ProgressModule {}
