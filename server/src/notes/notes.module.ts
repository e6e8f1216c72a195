import { Module } from '@nestjs/common';
import { BotsModule } from '../bots/bots.module.ts';
import { ChangesModule } from '../changes/changes.module.ts';
import { NotesController } from './notes.controller.ts';
import { NotesService } from './notes.service.ts';

@Module({
  imports: [BotsModule, ChangesModule],
  controllers: [NotesController],
  providers: [NotesService],
  exports: [NotesService],
})
export class NotesModule {}
