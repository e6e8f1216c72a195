import type { PassageKey } from '../../entities/passage.entity.ts';
import type { SourceEntity } from '../../entities/source.entity.ts';
import type { Match } from './rank.ts';

export type Extent = Pick<SourceEntity, 'id' | 'passageCount'>;

/** The places that are kept for the question, and for the one before it. */
const ASSURED_PLACES = [3, 1];
/** A question that comes no closer than this to any passage names nothing in the material. */
const VAGUE = 0.14;
const MOST_MATCHES = 30;

/** Sixteenths, in an order that is evenly spread wherever it is cut off. */
const SPREAD = [0, 8, 12, 4, 14, 6, 10, 2, 15, 7, 11, 3, 13, 5, 9, 1];

export const passageCountOf = (sources: Extent[]) =>
  sources.reduce((sum, { passageCount }) => sum + passageCount, 0);

function spreadOver(sources: Extent[]): PassageKey[] {
  const total = passageCountOf(sources);
  return SPREAD.flatMap((step) => {
    let position = Math.floor((total * step) / SPREAD.length);
    for (const { id, passageCount } of sources) {
      if (position < passageCount) return { sourceId: id, position };
      position -= passageCount;
    }
    return [];
  });
}

/** The passages worth giving the model, the most deserving first. */
export function shortlist(matches: Match[], sources: Extent[]): PassageKey[] {
  const assured = matches.filter(({ query, place }) => place <= (ASSURED_PLACES[query] ?? 0));
  const best = matches.slice(0, MOST_MATCHES);
  const spread = spreadOver(sources);
  const isPointed = matches.some(({ query, closeness }) => query === 0 && closeness > VAGUE);
  const keys = isPointed
    ? [...best.slice(0, 1), ...assured, ...best, ...spread]
    : [...best.slice(0, 1), ...assured, ...spread, ...best];
  const distinct = new Map(
    keys.map(({ sourceId, position }) => [`${sourceId} ${position}`, { sourceId, position }]),
  );
  return [...distinct.values()];
}
