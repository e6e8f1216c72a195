import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { EntityManager } from 'typeorm';
import type { PageText, PassageKey } from '../../entities/passage.entity.ts';
import { STRENGTHS } from '../../entities/posting.entity.ts';
import type { SourceEntity } from '../../entities/source.entity.ts';
import { LONGEST_PASSAGE } from '../split.ts';
import { termsOf } from './terms.ts';

/** How many passages are indexed in memory at once. */
const BLOCK_SIZE = 1_000;
const POSTINGS_PER_INSERT = 2_000;

// BM25's customary constants.
const K1 = 1.2;
const B = 0.75;
const USUAL_LENGTH = LONGEST_PASSAGE / 2;

function strengthOf(occurrences: number, length: number): number {
  const damping = K1 * (1 - B + (B * length) / USUAL_LENGTH);
  return Math.floor((STRENGTHS * occurrences) / (occurrences + damping));
}

async function postingsOf(passages: (PassageKey & PageText)[]) {
  const postings = new Map<string, { term: string; hits: number[] }>();
  const known = new Map<string, string[]>();
  for (const { position, text } of passages) {
    const counts = new Map<string, number>();
    for (const term of termsOf(text, known)) counts.set(term, (counts.get(term) ?? 0) + 1);
    for (const [term, count] of counts) {
      const hit = position * STRENGTHS + strengthOf(count, text.length);
      const posting = postings.get(term);
      if (posting) posting.hits.push(hit);
      else postings.set(term, { term, hits: [hit] });
    }
    await letOthersRun();
  }
  return [...postings.values()];
}

/** Stores a source's passages with their index, in steps too short to hold up a stream. */
export async function storePassages(
  db: EntityManager,
  { id: sourceId, botId }: SourceEntity,
  texts: PageText[],
): Promise<void> {
  for (let block = 0; block < texts.length; block += BLOCK_SIZE) {
    const passages = texts
      .slice(block, block + BLOCK_SIZE)
      .map((text, index) => ({ ...text, sourceId, position: block + index }));
    await db.sql`
      INSERT INTO passages
      SELECT * FROM json_populate_recordset(NULL::passages, ${JSON.stringify(passages)})`;

    const postings = await postingsOf(passages);
    for (let start = 0; start < postings.length; start += POSTINGS_PER_INSERT) {
      const rows = JSON.stringify(postings.slice(start, start + POSTINGS_PER_INSERT));
      await db.sql`
        INSERT INTO postings ("botId", term, "sourceId", block, hits)
        SELECT ${botId}, term, ${sourceId}, ${block}, hits
        FROM jsonb_to_recordset(${rows}) AS posting(term text, hits integer[])`;
    }
  }
}
