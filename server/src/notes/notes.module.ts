import { Module } from '@nestjs/common';
import { ChangesModule } from '../changes/changes.module.ts';
import { NotesController } from './notes.controller.ts';
import { NotesService } from './notes.service.ts';

@Module({
  imports: [ChangesModule],
  controllers: [NotesController],
  providers: [NotesService],
  exports: [NotesService],
})
export class NotesModule {}
