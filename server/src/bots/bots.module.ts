import { Module } from '@nestjs/common';
import { ChangesModule } from '../changes/changes.module.ts';
import { BotsController } from './bots.controller.ts';
import { BotsService } from './bots.service.ts';

@Module({
  imports: [ChangesModule],
  controllers: [BotsController],
  providers: [BotsService],
  exports: [BotsService],
})
export class BotsModule {}
