import { Module } from '@nestjs/common';
import { ChangesModule } from '../changes/changes.module.ts';
import { ArtefactEditor } from './artefact-editor.service.ts';
import { ArtefactsController } from './artefacts.controller.ts';
import { ArtefactsService } from './artefacts.service.ts';

@Module({
  imports: [ChangesModule],
  controllers: [ArtefactsController],
  providers: [ArtefactsService, ArtefactEditor],
  exports: [ArtefactsService],
})
export class ArtefactsModule {}
