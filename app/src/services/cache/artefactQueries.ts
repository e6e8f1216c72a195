import type { DeviceRecords, Kind, Stored } from '../records';
import { groupedByKind } from './groupedByKind';
import type { UserCache } from './userCache';

/** An artefact with its attempts, reports and run. */
export async function recordsOfArtefact(cache: UserCache, artefactId: string) {
  const [records = {}] = await cache.bodies<DeviceRecords>(
    groupedByKind(
      `SELECT kind, body FROM records
       WHERE userId = ?1 AND artefactId = ?2 AND kind <> 'reviewItems'`,
    ),
    artefactId,
  );
  return records;
}

/** What a teacher has shared in a lesson, with the student's attempts and unfinished quizzes. */
export async function classworkOf(cache: UserCache, botId: string) {
  const [records = {}] = await cache.bodies<DeviceRecords>(
    groupedByKind(
      `SELECT kind, body FROM records
       WHERE userId = ?1 AND botId = ?2 AND kind IN ('artefacts', 'attempts', 'quizRuns')
         AND (kind <> 'artefacts' OR body ->> 'shared')`,
    ),
    botId,
  );
  return records;
}

/** A bot's records of one kind, whose ids come next after `afterId`. */
export const pageOfLibrary = (
  cache: UserCache,
  botId: string,
  kind: Kind,
  limit: number,
  afterId = '',
) =>
  cache.bodies<Stored<Kind>>(
    `SELECT body FROM records WHERE userId = ?1 AND kind = ?2 AND botId = ?3 AND id > ?4
     ORDER BY id LIMIT ?5`,
    kind,
    botId,
    afterId,
    limit,
  );
