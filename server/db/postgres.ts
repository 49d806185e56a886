import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { type Driver, isOutage } from './driver';
import { postgresRelay } from './postgres-relay';
import { preparedName } from './prepared';

// Counts and sums come back as 64-bit or decimal text; ours all fit a number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** A database that went silent must fail its queries, or each would hold a connection and a site's writes for good. */
const PATIENCE: pg.ClientConfig = {
  connectionTimeoutMillis: 10_000,
  query_timeout: 60_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

/** After an outage the connection's state is unknown, so it takes no further query, not even a rollback, and is ended. */
function lend(client: pg.PoolClient): PostgresPoolClient {
  let outage: Error | undefined;
  const query = async (text: string, values: unknown[]): Promise<pg.QueryResult> => {
    if (outage) throw outage;
    try {
      return await client.query({ name: preparedName(text), text, values });
    } catch (error) {
      if (isOutage(error)) outage = error as Error;
      throw error;
    }
  };
  return { query, release: () => client.release(outage) } as unknown as PostgresPoolClient;
}

export function openPostgres(connectionString: string): Driver {
  const connection = { connectionString, ...PATIENCE };
  const pool = new pg.Pool({
    ...connection,
    max: 10,
    // A server that vanished in mid-write must not keep a site locked for the others.
    idle_in_transaction_session_timeout: 30_000,
  });
  // A lost connection fails its own query and is replaced; unheard, it would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));

  const dialect = new PostgresDialect({ pool: { connect: () => pool.connect().then(lend), end: () => pool.end() } });
  return { dialect: 'postgres', db: new Kysely({ dialect }), relay: postgresRelay(pool, connection) };
}
