import { Module } from '@nestjs/common';
import { UsageModule } from '../usage/usage.module.ts';
import { ProgressController } from './progress.controller.ts';
import { ProgressService } from './progress.service.ts';

@Module({
  imports: [UsageModule],
  controllers: [ProgressController],
  providers: [ProgressService],
})
export class ProgressModule {}
