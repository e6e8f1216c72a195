import type { SqlConnection } from './database';

export type KeepAlive = (connection: SqlConnection) => void;

/** A phone keeps its files however long they lie idle. */
export const keepAlive: KeepAlive = () => undefined;
