import { PassageEntity } from './passage.entity.ts';
import { PostingEntity } from './search/posting.entity.ts';
import { SourceEntity } from './source.entity.ts';

export const SOURCE_ENTITIES = [SourceEntity, PassageEntity, PostingEntity];
