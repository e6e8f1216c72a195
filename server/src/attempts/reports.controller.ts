import {
  regradedSchema,
  reportParamsSchema,
  reportQuerySchema,
  type ReportParams,
  type ReportQuery,
} from '@lorefinch/core';
import { Controller, Delete, Param, Put, Query } from '@nestjs/common';
import { Caller } from '../auth/access.decorators.ts';
import { Answers } from '../http/openapi.ts';
import type { UserEntity } from '../users/user.entity.ts';
import { ReportsService } from './reports.service.ts';

@Controller('artefacts/:id/reports/:index')
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  @Put()
  @Answers(regradedSchema)
  report(
    @Caller() user: UserEntity,
    @Param({ schema: reportParamsSchema }) params: ReportParams,
    @Query({ schema: reportQuerySchema }) { changeId }: ReportQuery,
  ) {
    return this.reports.set(user.id, params, true, changeId);
  }

  @Delete()
  @Answers(regradedSchema)
  undo(
    @Caller() user: UserEntity,
    @Param({ schema: reportParamsSchema }) params: ReportParams,
    @Query({ schema: reportQuerySchema }) { changeId }: ReportQuery,
  ) {
    return this.reports.set(user.id, params, false, changeId);
  }
}
