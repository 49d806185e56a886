import * as z from 'zod';
import { addressSchema, itemSchema, locationSchema } from '../catalog';
import {
  type Cell,
  type CellReader,
  isBlank,
  readCode,
  readDegrees,
  readItemBarcode,
  readText,
  readWholeNumber,
  readYesNo,
  Unreadable,
} from './cells';
import type { Findings } from './findings';
import type { Header, Sheet } from './header';
import { COLUMNS, type ImportKind } from './kinds';

/** An optional value is undefined where the file lacks the column, and null where its cell is blank. */
interface Values {
  items: { sku: string; name?: string | null; barcode?: string | null; unit?: string | null };
  locations: {
    code: string;
    barcode?: string | null;
    pathOrder?: number | null;
    capacity?: number | null;
    blocked?: boolean | null;
  };
  stock: { location: string; sku: string; qty: number };
  addresses: { address: string; lat: number; lng: number };
}
export type FileRow<Kind extends ImportKind> = Values[Kind] & { row: number };

type Field = [read: CellReader<unknown>, rule: z.ZodType];
const [item, bin, address] = [itemSchema.shape, locationSchema.shape, addressSchema.shape];

const FIELDS: { [Kind in ImportKind]: Record<keyof Values[Kind], Field> } = {
  items: {
    sku: [readCode, item.sku],
    name: [readText, item.name],
    barcode: [readItemBarcode, item.barcode],
    unit: [readText, item.unit],
  },
  locations: {
    code: [readCode, bin.code],
    barcode: [readCode, bin.barcode],
    pathOrder: [readWholeNumber, bin.pathOrder],
    capacity: [readWholeNumber, bin.capacity],
    blocked: [readYesNo, bin.blocked],
  },
  // A level can outgrow the limit of one quantity, so that is checked only where a row is posted.
  stock: { location: [readCode, bin.code], sku: [readCode, item.sku], qty: [readWholeNumber, z.number()] },
  addresses: { address: [readText, address.address], lat: [readDegrees, address.lat], lng: [readDegrees, address.lng] },
};

/** The sums under a report: the word, and then nothing but numbers. */
export function isTotalRow(cells: readonly Cell[]): boolean {
  const [word, ...sums] = cells.filter((cell) => !isBlank(cell)).map((cell) => String(cell).trim());
  return /^(grand )?totals?:?$/i.test(word ?? '') && sums.every((sum) => /^[-\d\s.,']+$/.test(sum));
}

/** A line drawn in text, as under the header of a database's report, or the fence round a pasted table. */
const RULED = /^\s*([-=_~`])\1{2,}\s*$/;

/** Gives the reader of the rows under a header. A row with an error adds it to `errors`, and gives nothing. */
export function rowReader<Kind extends ImportKind>(
  kind: Kind,
  { rows, separator }: Sheet,
  header: Header,
  errors: Findings,
): (cells: readonly Cell[], row: number) => FileRow<Kind> | undefined {
  const fields: Record<string, Field> = FIELDS[kind];
  const columns = COLUMNS[kind].flatMap(({ name, required }) => {
    const [position, field] = [header.positions.get(name), fields[name]];
    if (position === undefined || !field) return [];
    const hasBareNumbers = field[0] === readWholeNumber && rows.some((cells) => /^\d+$/.test(String(cells[position])));
    return { name, required, position, field, style: { separator, hasBareNumbers } };
  });
  const headings = rows[header.index] ?? [];

  return (cells, row) => {
    // A printed report repeats its header on each page.
    const repeatsHeader = columns.length > 1 && columns.every(({ position }) => cells[position] === headings[position]);
    if (repeatsHeader || cells.every((cell) => isBlank(cell) || RULED.test(String(cell)))) return undefined;
    if (separator && !cells.slice(header.width).every(isBlank)) {
      errors.add(row, null, `It has more cells than the header. Put a value that holds "${separator}" in quotes.`);
      return undefined;
    }
    const before = errors.count;
    const values: Record<string, unknown> = { row };
    for (const { name, required, position, field, style } of columns) {
      const cell = cells[position];
      values[name] = null;
      if (isBlank(cell)) {
        if (required) errors.add(row, name, 'This cell is blank. Fill it in.');
        continue;
      }
      const value = field[0](cell, style);
      const checked = value instanceof Unreadable ? value : field[1].safeParse(value);
      if (checked instanceof Unreadable) errors.add(row, name, checked.cause);
      else if (checked.success) values[name] = checked.data;
      else errors.add(row, name, `${checked.error.issues[0]?.message}.`);
    }
    return errors.count === before ? (values as unknown as FileRow<Kind>) : undefined;
  };
}
