import { Module, type DynamicModule } from '@nestjs/common';
import { EntityManager, type DataSource } from 'typeorm';
import { CallCeiling } from './ceiling/call-ceiling.ts';
import { CappedModel } from './ceiling/capped-model.ts';
import { Mailer } from './mail/mailer.ts';
import { LanguageModel } from './model/language-model.ts';
import { PurchaseVerifier } from './plans/purchase-verifier.ts';
import { Clock } from './runtime/clock.ts';
import { Leases } from './runtime/leases.ts';
import { LOGGER, type Logger } from './runtime/logger.ts';
import { PendingWork } from './runtime/pending-work.ts';
import { SETTINGS, type Settings } from './runtime/settings.ts';

/** What an entry point hands in. */
export interface ServerParts {
  settings: Settings;
  clock: Clock;
  mailer: Mailer;
  model: LanguageModel;
  logger: Logger;
  /** Without one, only the operator can change a plan. */
  purchaseVerifier?: PurchaseVerifier;
}

/** Lets any service inject the parts that the server was started with. */
@Module({})
export class RuntimeModule {
  static of(parts: ServerParts, database: DataSource, work: PendingWork): DynamicModule {
    const ceiling = new CallCeiling(database.manager, parts.clock, parts.settings.modelCallsPerDay);
    const providers = [
      { provide: SETTINGS, useValue: parts.settings },
      { provide: Clock, useValue: parts.clock },
      { provide: Mailer, useValue: parts.mailer },
      { provide: LanguageModel, useValue: new CappedModel(parts.model, ceiling) },
      { provide: PurchaseVerifier, useValue: parts.purchaseVerifier },
      { provide: LOGGER, useValue: parts.logger },
      { provide: EntityManager, useValue: database.manager },
      { provide: PendingWork, useValue: work },
      Leases,
    ];
    return { module: RuntimeModule, global: true, providers, exports: providers };
  }
}
