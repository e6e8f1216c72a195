import { Module } from '@nestjs/common';
import { ChangeFeed } from './change-feed.service.ts';

@Module({
  providers: [ChangeFeed],
  exports: [ChangeFeed],
})
export class ChangesModule {}
