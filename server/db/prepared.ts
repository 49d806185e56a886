import {
  type AliasedRawBuilder,
  type Compilable,
  type CompiledQuery,
  type Insertable,
  type InsertQueryBuilder,
  type InsertResult,
  sql,
} from 'kysely';
import type { Db, Tables } from './tables';

// Building a query costs more than SQLite takes to run it, so the queries of a move and of a pull are
// built once and then only given new values. `build` gets stand-ins for the values: it may pass them to
// the query, but not look at them.

class Slot {
  constructor(
    readonly row: number,
    readonly name: string,
  ) {}
}

const names = new Map<string, string>();

/** The name under which PostgreSQL may keep a statement's plan. */
export function preparedName(text: string): string | undefined {
  return names.get(text);
}

/** Keeps a statement for each database and each length of list. */
function shapes<Values extends object, Row>(
  build: (db: Db, list: Values[]) => Compilable<Row>,
): (db: Db, list: readonly Values[]) => Promise<Row[]> {
  const compiled = new Map<string, CompiledQuery<Row>>();
  return async (db, list) => {
    const key = db.getExecutor().adapter.constructor.name + list.length;
    let query = compiled.get(key);
    if (!query) {
      const fields = Object.keys(list[0] ?? {});
      const slots = list.map((_, row) => Object.fromEntries(fields.map((name) => [name, new Slot(row, name)])));
      query = build(db, slots as Values[]).compile();
      compiled.set(key, query);
      if (!names.has(query.sql)) names.set(query.sql, `q${names.size}`);
    }
    const parameters = query.parameters.map((each) =>
      each instanceof Slot ? list[each.row]?.[each.name as keyof Values] : each,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

export function prepared<Values extends Record<string, string | number | null>, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  const run = shapes<Values, Row>((db, [values]) => build(db, values as Values));
  return (db, values) => run(db, [values]);
}

const LONGEST_LIST = 256;

export type Writer<Values> = (db: Db, list: readonly Values[]) => Promise<void>;

/** Writes a list of any length in a few statements, each for a power of two. Every entry has the same keys. */
export function writer<Values extends object>(build: (db: Db, list: Values[]) => Compilable): Writer<Values> {
  const run = shapes(build);
  return async (db, list) => {
    for (let start = 0, size = LONGEST_LIST; start < list.length; start += size) {
      while (size > list.length - start) size /= 2;
      await run(db, list.slice(start, start + size));
    }
  };
}

export function inserter<Table extends keyof Tables>(
  table: Table,
  finish: (insert: InsertQueryBuilder<Tables, Table, InsertResult>) => Compilable = (insert) => insert,
): Writer<Insertable<Tables[Table]>> {
  return writer((db, rows) => finish(db.insertInto(table).values(rows as never)));
}

/** Sets the given fields of rows by their ids. Where an id comes twice, its last entry stands. */
export function updater<Values extends { id: string }>(
  table: keyof Tables,
  ...numbers: (keyof Values)[]
): Writer<Values> {
  const write = writer((db, list: Values[]) => {
    const fields = Object.keys(list[0] ?? {}).filter((name) => name !== 'id');
    const settings = fields.map((name) => sql`${sql.id(name)} = ${sql.id('listed', name)}`);
    const update = sql`update ${sql.id(table)} set ${sql.join(settings)}
      from ${listed(list, ...numbers)} where ${sql.id(table, 'id')} = listed.id`;
    return { compile: () => update.compile(db) };
  });
  return (db, list) => write(db, [...new Map(list.map((values) => [values.id, values])).values()]);
}

/** Reads the rows of many keys at once. A list is filled up to a power of two by repeating a key. */
export function reader<Key extends object, Row>(
  build: (db: Db, keys: Key[]) => Compilable<Row>,
): (db: Db, keys: readonly Key[]) => Promise<Row[]> {
  const run = shapes(build);
  return async (db, keys) => {
    let rows: Row[] = [];
    for (const chunk of inChunks(keys, LONGEST_LIST)) {
      while (!Number.isInteger(Math.log2(chunk.length))) chunk.push(chunk[0] as Key);
      rows = rows.concat(await run(db, chunk));
    }
    return rows;
  };
}

export function readerById<Row>(
  build: (db: Db, ids: string[]) => Compilable<Row>,
): (db: Db, ids: readonly string[]) => Promise<Row[]> {
  const idOf = ({ id }: { id: string }): string => id;
  const read = reader((db, keys: { id: string }[]) => build(db, keys.map(idOf)));
  return (db, ids) =>
    read(
      db,
      [...new Set(ids)].map((id) => ({ id })),
    );
}

/** A list as a table named `listed`. Its columns are text, but for the whole numbers that are named. */
export function listed<Values extends object>(
  list: readonly Values[],
  ...numbers: (keyof Values)[]
): AliasedRawBuilder<Values, 'listed'> {
  const columns = Object.keys(list[0] ?? {}).map((name, index) => {
    const column = sql.ref(`column${index + 1}`);
    return sql`${numbers.includes(name as keyof Values) ? sql`cast(${column} as bigint)` : column} as ${sql.id(name)}`;
  });
  const rows = list.map((values) => sql`(${sql.join(Object.values(values))})`);
  return sql<Values>`(select ${sql.join(columns)} from (values ${sql.join(rows)}) as given)`.as('listed');
}

export function inChunks<Each>(all: readonly Each[], size: number): Each[][] {
  const chunks: Each[][] = [];
  for (let start = 0; start < all.length; start += size) chunks.push(all.slice(start, start + size));
  return chunks;
}
