import type { Citation } from '@lorefinch/core';
import { Inject, Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import type { PassageKey } from '../../entities/passage.entity.ts';
import type { Conversation } from '../../prompts/chat-prompt.ts';
import { presentPassage } from '../../prompts/material.ts';
import { SETTINGS, type Settings } from '../../runtime/settings.ts';
import { queriesOf } from './queries.ts';
import { rank } from './rank.ts';
import { passageCountOf, shortlist, type Extent } from './shortlist.ts';

const PASSAGE_CHARACTERS = 6_000;
const MOST_OF_PROMPT = 0.5;

export interface Material {
  botId: string;
  sources: Extent[];
}

@Injectable()
export class MaterialSearch {
  constructor(
    private readonly db: EntityManager,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  async materialOf(botId: string): Promise<Material> {
    const sources = await this.db.sql<Extent[]>`
      SELECT id, "passageCount" FROM sources WHERE "botId" = ${botId} ORDER BY "createdAt", id`;
    return { botId, sources };
  }

  /** The passages for one call to the model, numbered from 1. */
  async find(
    { botId, sources }: Material,
    asked: string,
    earlier: Conversation,
  ): Promise<Citation[]> {
    if (sources.length === 0) return [];
    const passageCount = passageCountOf(sources);
    const matches = await rank(this.db, { botId, passageCount }, queriesOf(asked, earlier));

    const chosen: Citation[] = [];
    let room = Math.min(PASSAGE_CHARACTERS, this.settings.promptBudgetChars * MOST_OF_PROMPT);
    for (const candidate of await this.read(shortlist(matches, sources))) {
      const passage = { number: chosen.length + 1, ...candidate };
      const { length } = presentPassage(passage);
      if (length > room || chosen.some(({ quote }) => quote === passage.quote)) continue;
      chosen.push(passage);
      room -= length;
    }
    return chosen;
  }

  private read(keys: PassageKey[]) {
    return this.db.sql<Omit<Citation, 'number'>[]>`
      SELECT found.*
      FROM json_populate_recordset(NULL::passages, ${JSON.stringify(keys)}) WITH ORDINALITY wanted,
      LATERAL (
        SELECT name AS "sourceName", format, page, text AS quote
        FROM passages JOIN sources ON id = "sourceId"
        WHERE "sourceId" = wanted."sourceId" AND position = wanted.position LIMIT 1
      ) found
      ORDER BY ordinality`;
  }
}
