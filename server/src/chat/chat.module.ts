import { Module } from '@nestjs/common';
import { ArtefactsModule } from '../artefacts/artefacts.module.ts';
import { ChangesModule } from '../changes/changes.module.ts';
import { MemoryModule } from '../memory/memory.module.ts';
import { MessagesModule } from '../messages/messages.module.ts';
import { ProgressModule } from '../progress/progress.module.ts';
import { SourcesModule } from '../sources/sources.module.ts';
import { UsageModule } from '../usage/usage.module.ts';
import { ArtefactTurn } from './artefact-turn.service.ts';
import { Briefing } from './briefing.service.ts';
import { ChatController } from './chat.controller.ts';
import { ChatService } from './chat.service.ts';
import { ClaimsService } from './claims.service.ts';
import { ReplyTurn } from './reply-turn.service.ts';
import { TurnOpener } from './turn-opener.service.ts';
import { TurnRunner } from './turn-runner.service.ts';

@Module({
  imports: [
    ArtefactsModule,
    ChangesModule,
    MemoryModule,
    MessagesModule,
    ProgressModule,
    SourcesModule,
    UsageModule,
  ],
  controllers: [ChatController],
  providers: [
    ArtefactTurn,
    Briefing,
    ChatService,
    ClaimsService,
    ReplyTurn,
    TurnOpener,
    TurnRunner,
  ],
})
export class ChatModule {}
