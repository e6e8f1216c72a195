import { Module } from '@nestjs/common';
import { BotsModule } from '../bots/bots.module.ts';
import { ChangesModule } from '../changes/changes.module.ts';
import { ThrottleModule } from '../throttle/throttle.module.ts';
import { LessonsController } from './lessons.controller.ts';
import { LessonsService } from './lessons.service.ts';
import { MembershipsController } from './memberships.controller.ts';
import { MembershipsService } from './memberships.service.ts';

@Module({
  imports: [BotsModule, ChangesModule, ThrottleModule],
  controllers: [LessonsController, MembershipsController],
  providers: [LessonsService, MembershipsService],
})
export class LessonsModule {}
