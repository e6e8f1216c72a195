import type { EntityManager, EntityTarget, ObjectLiteral, QueryDeepPartialEntity } from 'typeorm';

/** False when a row with the same key or unique value exists. The transaction stays usable. */
export async function insertIfNew<Entity extends ObjectLiteral>(
  db: EntityManager,
  entity: EntityTarget<Entity>,
  row: QueryDeepPartialEntity<Entity>,
): Promise<boolean> {
  const insert = db.createQueryBuilder().insert().into(entity).values(row);
  const result = await insert.orIgnore().returning('1').updateEntity(false).execute();
  return (result.raw as unknown[]).length > 0;
}
