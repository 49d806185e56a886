import type { Compilable, CompiledQuery, Insertable, InsertQueryBuilder, InsertResult } from 'kysely';
import type { Db, Tables } from './tables';

// Building a query costs more than SQLite takes to run it, so the queries of a move and of a pull are
// built once and then only given new values.

class Slot {
  constructor(readonly name: string) {}
}

const names = new Map<string, string>();

/** The name under which PostgreSQL may keep a statement's plan. */
export function preparedName(text: string): string | undefined {
  return names.get(text);
}

function perDialect(): (db: Db, variant: string, compile: () => CompiledQuery) => CompiledQuery {
  const compiled = new Map<string, CompiledQuery>();
  return (db, variant, compile) => {
    const key = db.getExecutor().adapter.constructor.name + variant;
    let query = compiled.get(key);
    if (!query) {
      query = compile();
      compiled.set(key, query);
      if (!names.has(query.sql)) names.set(query.sql, `q${names.size}`);
    }
    return query;
  };
}

/** `build` runs once, with stand-ins for the values: it may pass them to the query, but not look at them. */
export function prepared<Values extends Record<string, string | number | null>, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  const once = perDialect();
  const slots = new Proxy({} as Values, { get: (_, name: string) => new Slot(name) });
  return async (db, values) => {
    const query = once(db, '', () => build(db, slots).compile());
    const parameters = query.parameters.map((each) => (each instanceof Slot ? values[each.name] : each));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

const CHUNK_SIZES = [256, 16, 1];

/** Inserts any number of rows in a few statement shapes. Every row has the same keys. */
export function inserter<Table extends keyof Tables>(
  table: Table,
  finish: (insert: InsertQueryBuilder<Tables, Table, InsertResult>) => Compilable = (insert) => insert,
): (db: Db, rows: readonly Insertable<Tables[Table]>[]) => Promise<void> {
  const once = perDialect();
  let columns: (keyof Insertable<Tables[Table]>)[] | undefined;
  return async (db, rows) => {
    if (!rows[0]) return;
    const keys = (columns ??= Object.keys(rows[0]) as (keyof Insertable<Tables[Table]>)[]);
    let start = 0;
    for (const size of CHUNK_SIZES) {
      for (; rows.length - start >= size; start += size) {
        const query = once(db, String(size), () => {
          const blank = Object.fromEntries(keys.map((key) => [key, new Slot('')])) as Insertable<Tables[Table]>;
          return finish(db.insertInto(table).values(Array.from({ length: size }, () => blank) as never)).compile();
        });
        const parameters: unknown[] = [];
        for (const row of rows.slice(start, start + size)) for (const key of keys) parameters.push(row[key]);
        await db.executeQuery({ ...query, parameters });
      }
    }
  };
}

export function inChunks<Each>(all: readonly Each[], size: number): Each[][] {
  return Array.from({ length: Math.ceil(all.length / size) }, (_, chunk) =>
    all.slice(chunk * size, (chunk + 1) * size),
  );
}
