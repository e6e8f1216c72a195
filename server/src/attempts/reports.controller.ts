import {
  regradedSchema,
  reportParamsSchema,
  reportQuerySchema,
  type ReportParams,
  type ReportQuery,
} from '@lorefinch/core';
import { Controller, Delete, Param, Put, Query } from '@nestjs/common';
import type { UserEntity } from '../entities/user.entity.ts';
import { Caller } from '../http/access.decorators.ts';
import { Answers } from '../http/openapi.ts';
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
