import { Module } from '@nestjs/common';
import { ArtefactsModule } from '../artefacts/artefacts.module.ts';
import { ChangesModule } from '../changes/changes.module.ts';
import { UsageModule } from '../usage/usage.module.ts';
import { ReviewsController } from './reviews.controller.ts';
import { ReviewsService } from './reviews.service.ts';

@Module({
  imports: [ArtefactsModule, ChangesModule, UsageModule],
  controllers: [ReviewsController],
  providers: [ReviewsService],
  exports: [ReviewsService],
})
export class ReviewsModule {}
