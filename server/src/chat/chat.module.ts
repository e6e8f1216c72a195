import { Module } from '@nestjs/common';
import { ArtefactsModule } from '../artefacts/artefacts.module.ts';
import { BotsModule } from '../bots/bots.module.ts';
import { ChangesModule } from '../changes/changes.module.ts';
import { LearnerModule } from '../learner/learner.module.ts';
import { MemoryModule } from '../memory/memory.module.ts';
import { MessagesModule } from '../messages/messages.module.ts';
import { SourcesModule } from '../sources/sources.module.ts';
import { UsageModule } from '../usage/usage.module.ts';
import { ArtefactTurn } from './artefact-turn.service.ts';
import { ChatController } from './chat.controller.ts';
import { ChatService } from './chat.service.ts';
import { ClaimsService } from './claims.service.ts';
import { TurnsService } from './turns.service.ts';

@Module({
  imports: [
    ArtefactsModule,
    BotsModule,
    ChangesModule,
    LearnerModule,
    MemoryModule,
    MessagesModule,
    SourcesModule,
    UsageModule,
  ],
  controllers: [ChatController],
  providers: [ArtefactTurn, ChatService, ClaimsService, TurnsService],
})
export class ChatModule {}
