import { Module } from '@nestjs/common';
import { ChangesModule } from '../changes/changes.module.ts';
import { UsageModule } from '../usage/usage.module.ts';
import { ProgressController } from './progress.controller.ts';
import { ProgressService } from './progress.service.ts';
import { WeakSpotsService } from './weak-spots.service.ts';

@Module({
  imports: [ChangesModule, UsageModule],
  controllers: [ProgressController],
  providers: [ProgressService, WeakSpotsService],
  exports: [WeakSpotsService],
})
export class ProgressModule {}
