export const SOURCE_ENTITIES = [];
