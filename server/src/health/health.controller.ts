import { Controller, Get } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { object, string } from 'yup';
import { Public } from '../http/access.decorators.ts';
import { Answers } from '../http/openapi.ts';

@Controller('health')
export class HealthController {
  constructor(private readonly db: EntityManager) {}

  @Get()
  @Public()
  @Answers(object({ status: string().defined() }))
  async check() {
    await this.db.query('SELECT 1');
    return { status: 'ok' };
  }
}
