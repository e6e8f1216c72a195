import { Module } from '@nestjs/common';
import { DocumentReader } from './document-reader.ts';

@Module({ providers: [DocumentReader], exports: [DocumentReader] })
export class DocumentsModule {}
