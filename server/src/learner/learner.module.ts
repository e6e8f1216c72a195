import { Module } from '@nestjs/common';
import { WeakSpotsService } from './weak-spots.service.ts';

@Module({ providers: [WeakSpotsService], exports: [WeakSpotsService] })
export class LearnerModule {}
