import { Module } from '@nestjs/common';
import { ChangesModule } from '../changes/changes.module.ts';
import { UsageModule } from '../usage/usage.module.ts';
import { MessagesController } from './messages.controller.ts';
import { MessagesService } from './messages.service.ts';
import { Transcript } from './transcript.service.ts';

@Module({
  imports: [ChangesModule, UsageModule],
  controllers: [MessagesController],
  providers: [MessagesService, Transcript],
  exports: [MessagesService, Transcript],
})
export class MessagesModule {}
