import { ArtefactEntity } from '../entities/artefact.entity.ts';
import { AttemptEntity } from '../entities/attempt.entity.ts';
import { BotEntity } from '../entities/bot.entity.ts';
import { ChangeEntity } from '../entities/change.entity.ts';
import { ClaimEntity } from '../entities/claim.entity.ts';
import { MessageEntity } from '../entities/message.entity.ts';
import { ModelDayEntity } from '../entities/model-day.entity.ts';
import { NoteEntity } from '../entities/note.entity.ts';
import { PassageEntity } from '../entities/passage.entity.ts';
import { PostingEntity } from '../entities/posting.entity.ts';
import { ReceiptEntity } from '../entities/receipt.entity.ts';
import { ReportEntity } from '../entities/report.entity.ts';
import { ResetCodeEntity } from '../entities/reset-code.entity.ts';
import { ReviewItemEntity } from '../entities/review-item.entity.ts';
import { RewriteEntity } from '../entities/rewrite.entity.ts';
import { ScoreTotalEntity } from '../entities/score-total.entity.ts';
import { SessionEntity } from '../entities/session.entity.ts';
import { SourceEntity } from '../entities/source.entity.ts';
import { ThreadEntity } from '../entities/thread.entity.ts';
import { ThrottleEntity } from '../entities/throttle.entity.ts';
import { UsageDayEntity } from '../entities/usage-day.entity.ts';
import { UserEntity } from '../entities/user.entity.ts';
import { AccountsBotsAndChat1799366400000 } from './migrations/1799366400000-accounts-bots-and-chat.ts';
import { NotesAndMemory1799452800000 } from './migrations/1799452800000-notes-and-memory.ts';
import { ArtefactsAndAttempts1799539200000 } from './migrations/1799539200000-artefacts-and-attempts.ts';
import { ReviewItems1799625600000 } from './migrations/1799625600000-review-items.ts';
import { SourceMaterial1799712000000 } from './migrations/1799712000000-source-material.ts';
import { Lessons1799798400000 } from './migrations/1799798400000-lessons.ts';
import { Receipts1799884800000 } from './migrations/1799884800000-receipts.ts';
import { ModelDays1799971200000 } from './migrations/1799971200000-model-days.ts';
import { HintsByDefault1800057600000 } from './migrations/1800057600000-hints-by-default.ts';
import { TextlessPages1800144000000 } from './migrations/1800144000000-textless-pages.ts';

export const ENTITIES = [
  UserEntity,
  SessionEntity,
  ResetCodeEntity,
  ThrottleEntity,
  BotEntity,
  ThreadEntity,
  MessageEntity,
  ClaimEntity,
  RewriteEntity,
  NoteEntity,
  ArtefactEntity,
  AttemptEntity,
  ReportEntity,
  ReviewItemEntity,
  ScoreTotalEntity,
  UsageDayEntity,
  ModelDayEntity,
  ChangeEntity,
  ReceiptEntity,
  SourceEntity,
  PassageEntity,
  PostingEntity,
];

/** A migration that has been released never changes. A test checks that they match the entities. */
export const MIGRATIONS = [
  AccountsBotsAndChat1799366400000,
  NotesAndMemory1799452800000,
  ArtefactsAndAttempts1799539200000,
  ReviewItems1799625600000,
  SourceMaterial1799712000000,
  Lessons1799798400000,
  Receipts1799884800000,
  ModelDays1799971200000,
  HintsByDefault1800057600000,
  TextlessPages1800144000000,
];
