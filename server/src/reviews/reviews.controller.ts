import {
  pageOf,
  pageQuerySchema,
  reviewDetailSchema,
  reviewInputSchema,
  type PageQuery,
  type ReviewInput,
} from '@lorefinch/core';
import { Body, Controller, Get, HttpStatus, Post, Query } from '@nestjs/common';
import type { UserEntity } from '../entities/user.entity.ts';
import { Caller } from '../http/access.decorators.ts';
import { Answers } from '../http/openapi.ts';
import { ReviewsService } from './reviews.service.ts';

@Controller('reviews')
export class ReviewsController {
  constructor(private readonly reviews: ReviewsService) {}

  @Get('due')
  @Answers(pageOf(reviewDetailSchema))
  due(@Caller() user: UserEntity, @Query({ schema: pageQuerySchema }) query: PageQuery) {
    return this.reviews.due(user, query);
  }

  @Post()
  @Answers(reviewDetailSchema, HttpStatus.CREATED)
  rate(@Caller() user: UserEntity, @Body({ schema: reviewInputSchema }) input: ReviewInput) {
    return this.reviews.rate(user.id, input);
  }
}
