import type { Db } from './tables';

export type Dialect = 'sqlite' | 'postgres';

/** Carries word of a commit to the other servers on the same database. Best effort: phones also poll. */
export interface Relay {
  send(topics: string[]): void;
  listen(hear: (topics: string[]) => void): void;
  close(): Promise<void>;
}

export interface Driver {
  dialect: Dialect;
  db: Db;
  relay?: Relay;
}

// PostgreSQL's are a lost connection (08), a standby that a failover left read-only (25006), a transaction that it
// ended for idling (25P03), no resources (53), a shutdown (57) and a failed disk (58).
const OUTAGE_CODE =
  /^(SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY|NOMEM)|08|25006|25P03|53|57|58|ECONN|EHOST|ENET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|ENOSPC)/;
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|timeout expired|Query read timeout|Client has encountered a connection error)/;

/** The database is away or full, so the request is not at fault and may simply be sent again. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return OUTAGE_CODE.test(String((error as { code?: unknown }).code)) || OUTAGE_MESSAGE.test(error.message);
}
