import { Module } from '@nestjs/common';
import { DocumentsModule } from '../documents/documents.module.ts';
import { MaterialSearch } from './search/material-search.service.ts';
import { SourcesController } from './sources.controller.ts';
import { SourcesService } from './sources.service.ts';

@Module({
  imports: [DocumentsModule],
  controllers: [SourcesController],
  providers: [MaterialSearch, SourcesService],
  exports: [MaterialSearch],
})
export class SourcesModule {}
