import { Module } from '@nestjs/common';
import { ArtefactsModule } from '../artefacts/artefacts.module.ts';
import { AttemptsModule } from '../attempts/attempts.module.ts';
import { BotsModule } from '../bots/bots.module.ts';
import { ChangesModule } from '../changes/changes.module.ts';
import { MessagesModule } from '../messages/messages.module.ts';
import { NotesModule } from '../notes/notes.module.ts';
import { ReviewsModule } from '../reviews/reviews.module.ts';
import { UsageModule } from '../usage/usage.module.ts';
import { SyncController } from './sync.controller.ts';
import { SyncService } from './sync.service.ts';

@Module({
  imports: [
    ArtefactsModule,
    AttemptsModule,
    BotsModule,
    ChangesModule,
    MessagesModule,
    NotesModule,
    ReviewsModule,
    UsageModule,
  ],
  controllers: [SyncController],
  providers: [SyncService],
})
export class SyncModule {}
