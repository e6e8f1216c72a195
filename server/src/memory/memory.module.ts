import { Module } from '@nestjs/common';
import { ChangesModule } from '../changes/changes.module.ts';
import { MemoryController } from './memory.controller.ts';
import { MemoryService } from './memory.service.ts';
import { MemoryRewriter } from './rewriter.service.ts';

@Module({
  imports: [ChangesModule],
  controllers: [MemoryController],
  providers: [MemoryService, MemoryRewriter],
  exports: [MemoryRewriter],
})
export class MemoryModule {}
