import { nameKey } from '@fieldops/domain/barcode/keys';
import { PAGE_SIZE } from '@fieldops/domain/limits';
import { refusal } from '@fieldops/domain/refusals';
import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';

export interface Page<Row> {
  rows: Row[];
  nextCursor: string | null;
}

export function badCursor(): Error {
  return refusal('invalid', 'cursor: Use the nextCursor of the page before');
}

function offsetOf(cursor: string = '0'): number {
  if (!/^\d{1,9}$/.test(cursor)) throw badCursor();
  return Number(cursor);
}

function pageFrom<Row>(rows: Row[], offset: number): Page<Row> {
  return { rows: rows.slice(0, PAGE_SIZE), nextCursor: rows.length > PAGE_SIZE ? String(offset + PAGE_SIZE) : null };
}

export async function pageOf<Schema, From extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, From, Row>,
  cursor: string | undefined,
): Promise<Page<Row>> {
  const offset = offsetOf(cursor);
  return pageFrom(
    (await query
      .limit(PAGE_SIZE + 1)
      .offset(offset)
      .execute()) as Row[],
    offset,
  );
}

export function pageOfList<Row>(rows: Row[], cursor: string | undefined): Page<Row> {
  const offset = offsetOf(cursor);
  return pageFrom(rows.slice(offset), offset);
}

const MOST_SEARCH_WORDS = 8;

export function wordsOf(search: string): string[] {
  return nameKey(search).split(/\s+/).slice(0, MOST_SEARCH_WORDS);
}

/** Every word of the search is somewhere in the key, which is stored in upper case. `%` and `_` stay text. */
export function hasWords(key: Expression<string | null>, search: string): Expression<SqlBool> {
  const tests = wordsOf(search).map((word) => sql`${key} like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`);
  return sql<SqlBool>`(${sql.join(tests, sql` and `)})`;
}

/** A text column, spelled so that neither database reads the rows by its index. */
export function unindexed(column: string): Expression<string> {
  return sql<string>`(${sql.ref(column)} || '')`;
}

/** For `in`, which PostgreSQL does not allow an empty list. */
export function orNone(ids: readonly string[]): readonly string[] {
  return ids.length > 0 ? ids : [''];
}
