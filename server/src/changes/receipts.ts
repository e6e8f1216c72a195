import { insertIfNew } from '../database/insert-if-new.ts';
import { ReceiptEntity } from '../entities/receipt.entity.ts';
import type { UserWrite } from './change-feed.service.ts';

/** Notes that a change has arrived. False if it had arrived before. */
export const receiveOnce = ({ db, user }: UserWrite, changeId: string): Promise<boolean> =>
  insertIfNew(db, ReceiptEntity, { userId: user.id, changeId });
