import { Module } from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import { AccountModule } from './account/account.module.ts';
import { ArtefactsModule } from './artefacts/artefacts.module.ts';
import { AttemptsModule } from './attempts/attempts.module.ts';
import { AuthModule } from './auth/auth.module.ts';
import { BotsModule } from './bots/bots.module.ts';
import { ChatModule } from './chat/chat.module.ts';
import { HealthController } from './health/health.controller.ts';
import { ErrorFilter } from './http/error.filter.ts';
import { ValidationPipe } from './http/validation.pipe.ts';
import { LessonsModule } from './lessons/lessons.module.ts';
import { MemoryModule } from './memory/memory.module.ts';
import { MessagesModule } from './messages/messages.module.ts';
import { NotesModule } from './notes/notes.module.ts';
import { ProgressModule } from './progress/progress.module.ts';
import { ReviewsModule } from './reviews/reviews.module.ts';
import { SourcesModule } from './sources/sources.module.ts';
import { SyncModule } from './sync/sync.module.ts';
import { UsageModule } from './usage/usage.module.ts';
import { UsersModule } from './users/users.module.ts';

@Module({
  imports: [
    AuthModule,
    UsersModule,
    AccountModule,
    BotsModule,
    LessonsModule,
    MessagesModule,
    ChatModule,
    MemoryModule,
    NotesModule,
    ArtefactsModule,
    AttemptsModule,
    ReviewsModule,
    UsageModule,
    ProgressModule,
    SourcesModule,
    SyncModule,
  ],
  controllers: [HealthController],
  providers: [
    { provide: APP_PIPE, useClass: ValidationPipe },
    { provide: APP_FILTER, useClass: ErrorFilter },
  ],
})
export class AppModule {}
