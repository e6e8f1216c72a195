import { Module } from '@nestjs/common';
import { BotsModule } from '../bots/bots.module.ts';
import { ChangesModule } from '../changes/changes.module.ts';
import { UsageModule } from '../usage/usage.module.ts';
import { MessagesController } from './messages.controller.ts';
import { MessagesService } from './messages.service.ts';
import { Transcript } from './transcript.service.ts';

@Module({
  imports: [BotsModule, ChangesModule, UsageModule],
  controllers: [MessagesController],
  providers: [MessagesService, Transcript],
  exports: [MessagesService, Transcript],
})
export class MessagesModule {}
