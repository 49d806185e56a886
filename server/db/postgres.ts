import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Driver } from './driver';
import { postgresRelay } from './postgres-relay';
import { preparedName } from './prepared';

// Counts and sums come back as 64-bit or decimal text; ours all fit a number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function openPostgres(connectionString: string): Driver {
  const pool = new pg.Pool({
    connectionString,
    max: 10,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // A server that vanished in mid-write must not keep a site locked for the others.
    idle_in_transaction_session_timeout: 30_000,
  });
  // A lost connection fails its own query and is replaced; unheard, it would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));

  const connect = async (): Promise<PostgresPoolClient> => {
    const client = await pool.connect();
    const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
      client.query({ name: preparedName(text), text, values });
    return { query, release: () => client.release() } as unknown as PostgresPoolClient;
  };
  const dialect = new PostgresDialect({ pool: { connect, end: () => pool.end() } });
  return { dialect: 'postgres', db: new Kysely({ dialect }), relay: postgresRelay(pool, connectionString) };
}
