import { mirrorRecords } from '../mirrorRecords';

export const bots = mirrorRecords('bots', {
  sortComparer: (a, b) => Date.parse(b.lastUsedAt) - Date.parse(a.lastUsedAt),
});

/** The last used first. */
export const selectBots = bots.selectAll;
export const selectBot = bots.selectById;
