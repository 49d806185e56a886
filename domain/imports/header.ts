import { refusal } from '../refusals';
import type { Cell } from './cells';
import { quoted, RowsRefusal } from './findings';
import { columnNames, COLUMNS, type ImportKind, importKindSchema } from './kinds';

/** Titles and notes may stand above the header, which is looked for in this many rows. */
export const HEADER_SEARCH_ROWS = 50;

export interface Sheet {
  /** Of a workbook's sheet. */
  name?: string;
  /** Of a text file. */
  separator?: string;
  rows: Cell[][];
}

export interface Header {
  index: number;
  /** Where each column that the file has stands. */
  positions: Map<string, number>;
  ignored: string[];
  /** Up to the last heading. */
  width: number;
}

function headingKey(cell: Cell): string {
  return typeof cell === 'string' ? cell.toLowerCase().replace(/[\s_.*'"-]|:$/g, '') : '';
}

function positionsIn(kind: ImportKind, row: readonly Cell[]): Map<string, number> {
  const keys = row.map(headingKey);
  const positions = new Map<string, number>();
  for (const { name, aliases } of COLUMNS[kind]) {
    const key = [name, ...aliases].map(headingKey).find((each) => keys.includes(each));
    if (key !== undefined) positions.set(name, keys.indexOf(key));
  }
  return positions;
}

function missingFrom(kind: ImportKind, positions: Map<string, number>): string[] {
  return COLUMNS[kind].filter(({ name, required }) => required && !positions.has(name)).map(({ name }) => name);
}

/** The first of the rows that name the most columns; one with every required column beats any other. */
function likeliestHeader(kind: ImportKind, rows: Sheet['rows']): Pick<Header, 'index' | 'positions'> & { fit: number } {
  let best = { index: 0, positions: new Map<string, number>(), fit: 0 };
  for (const [index, row] of rows.slice(0, HEADER_SEARCH_ROWS).entries()) {
    const positions = positionsIn(kind, row);
    const fit = missingFrom(kind, positions).length === 0 ? positions.size : positions.size / COLUMNS[kind].length;
    if (fit > best.fit) best = { index, positions, fit };
  }
  return best;
}

/** How many of the kind's columns the rows have a heading for; under 1 if a required one is missing. */
export function headerFit(kind: ImportKind, rows: Sheet['rows']): number {
  return likeliestHeader(kind, rows).fit;
}

export function findHeader(kind: ImportKind, rows: Sheet['rows']): Header {
  const { index, positions } = likeliestHeader(kind, rows);
  const wanted = `The columns are ${columnNames(kind).join(', ')}.`;
  if (positions.size === 0) {
    throw refusal('bad_file', `No header was found in the first ${HEADER_SEARCH_ROWS} rows. ${wanted}`);
  }
  const keys = (rows[index] ?? []).map(headingKey);
  const row = index + 1;
  const errors = [
    ...missingFrom(kind, positions).map((column) => ({
      row,
      column,
      cause: `The header lacks this column. ${wanted}`,
    })),
    ...[...positions]
      .filter(([, position]) => keys.lastIndexOf(keys[position] ?? '') !== position)
      .map(([column]) => ({ row, column, cause: 'The header has this column twice. Remove or rename one.' })),
  ];
  if (errors.length > 0) throw new RowsRefusal(errors);

  const headings = (rows[index] ?? []).map((cell) => String(cell ?? '').trim());
  const used = new Set(positions.values());
  return {
    index,
    positions,
    ignored: headings.filter((heading, position) => heading && !used.has(position)),
    width: headings.map(Boolean).lastIndexOf(true) + 1,
  };
}

/** One workbook may hold a sheet of each kind, and notes. */
export function chooseSheet(kind: ImportKind, sheets: readonly Sheet[]): Sheet {
  const fitting = sheets.filter(({ rows }) => headerFit(kind, rows) >= 1);
  const named = fitting.find(({ name }) => headingKey(name ?? null) === kind);
  const ofThisKind = fitting.filter(({ rows }) =>
    importKindSchema.options.every((other) => headerFit(other, rows) <= headerFit(kind, rows)),
  );
  const candidates = named ? [named] : ofThisKind.length > 0 ? ofThisKind : fitting;
  if (candidates.length > 1) {
    const names = candidates.map(({ name = '' }) => quoted(name)).join(', ');
    throw refusal('bad_file', `Several sheets could hold the ${kind}: ${names}. Name the right one "${kind}".`);
  }
  return candidates[0] ?? sheets.find(({ rows }) => headerFit(kind, rows) > 0) ?? { rows: [] };
}
