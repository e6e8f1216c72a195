import { mirrorRecords } from '../mirrorRecords';

export const turns = mirrorRecords('turns', {
  sortComparer: (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt),
});
