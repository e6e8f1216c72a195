import { Module } from '@nestjs/common';
import { ThrottleService } from './throttle.service.ts';

@Module({
  providers: [ThrottleService],
  exports: [ThrottleService],
})
export class ThrottleModule {}
