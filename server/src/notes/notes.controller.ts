import {
  idParamsSchema,
  noteDeletionSchema,
  noteInputSchema,
  notePatchSchema,
  noteQuerySchema,
  noteSchema,
  pageOf,
  type IdParams,
  type NoteDeletion,
  type NoteInput,
  type NotePatch,
  type NoteQuery,
} from '@lorefinch/core';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpStatus,
  Param,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import type { UserEntity } from '../entities/user.entity.ts';
import { Caller } from '../http/access.decorators.ts';
import { Answers, AnswersNothing } from '../http/openapi.ts';
import { NotesService } from './notes.service.ts';

@Controller('notes')
export class NotesController {
  constructor(private readonly notes: NotesService) {}

  @Get()
  @Answers(pageOf(noteSchema))
  list(@Caller() user: UserEntity, @Query({ schema: noteQuerySchema }) query: NoteQuery) {
    return this.notes.list(user.id, query);
  }

  @Post()
  @Answers(noteSchema, HttpStatus.CREATED)
  create(@Caller() user: UserEntity, @Body({ schema: noteInputSchema }) input: NoteInput) {
    return this.notes.create(user.id, input);
  }

  @Patch(':id')
  @Answers(noteSchema)
  update(
    @Caller() user: UserEntity,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: notePatchSchema }) patch: NotePatch,
  ) {
    return this.notes.update(user.id, id, patch);
  }

  @Delete(':id')
  @AnswersNothing()
  remove(
    @Caller() user: UserEntity,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Query({ schema: noteDeletionSchema }) { baseRevision }: NoteDeletion,
  ) {
    return this.notes.remove(user.id, id, baseRevision);
  }
}
