import { QueryRunnerAlreadyReleasedError, QueryRunnerProviderAlreadyReleasedError } from 'typeorm';

const NETWORK_CODE = /^E(CONN\w+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|(HOST|NET)UNREACH)$/;
// SQLSTATE: 08 is a failed connection, 53 a lack of resources, 57P a shutdown or start-up.
const OUTAGE_STATE = /^(08|53|57P)/;
// The driver gives these no code.
const DRIVER_MESSAGE = /^(Connection terminated|timeout exceeded when trying)|is not queryable$/;

/** Whether the database couldn't be reached, as opposed to refusing a statement. */
export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return (
    NETWORK_CODE.test(code) ||
    OUTAGE_STATE.test(code) ||
    DRIVER_MESSAGE.test(error.message) ||
    // TypeORM releases a transaction's connection when it breaks.
    error instanceof QueryRunnerAlreadyReleasedError ||
    error instanceof QueryRunnerProviderAlreadyReleasedError
  );
}
