import type { Migration } from 'kysely';
import type { Dialect } from './driver';

/** Holds what is still to be written of a large import. */
export function importSteps(dialect: Dialect): Migration {
  return {
    up: (db) =>
      db.schema
        .createTable('importSteps')
        .addColumn('id', dialect === 'postgres' ? 'bigserial' : 'integer', (column) => column.primaryKey())
        .addColumn('step', 'text', (column) => column.notNull())
        .execute(),
  };
}
