import { asGtin14 } from '../barcode/gtin';
import { quoted } from './findings';
import { asTyped, markedText, RUNAWAY_QUOTE } from './text-mark';

/** A text file has only strings. */
export type Cell = string | number | boolean | Date | null;

/** Why a cell cannot be read. Returned, not thrown: a wrong file has one in every row. */
export class Unreadable {
  constructor(readonly cause: string) {}
}

/** What the rest of the file says about how it writes numbers. */
export interface NumberStyle {
  separator?: string;
  /** The column has numbers such as 12, so it is not written with a fixed three decimals. */
  hasBareNumbers: boolean;
}

export type CellReader<Value> = (cell: NonNullable<Cell>, style: NumberStyle) => Value | Unreadable;

/** Stands for a formula that was saved without its result. */
export const NOT_CALCULATED = '#UNCALCULATED!';
const FORMULA_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC|ERROR)!)$/;
const SCIENTIFIC = /^\d([.,]\d+E\+?|E\+)\d+$/i;
/** A spreadsheet keeps 15 digits of a number, and turns the rest to zeros. */
const FIRST_INEXACT_NUMBER = 1e15;
const RETYPE = 'Format the column as Text, and enter it again.';

export function isBlank(cell: Cell | undefined): cell is null | undefined {
  return cell === null || cell === undefined || (typeof cell === 'string' && cell.trim() === '');
}

export function readText(cell: NonNullable<Cell>): string | Unreadable {
  if (cell instanceof Date) return new Unreadable(`The spreadsheet turned this into a date. ${RETYPE}`);
  if (typeof cell === 'boolean') return String(cell).toUpperCase();
  const text = String(cell).trim();
  if (text === NOT_CALCULATED) {
    return new Unreadable('This formula has no saved result. Open the file in a spreadsheet, and save it again.');
  }
  if (FORMULA_ERROR.test(text)) return new Unreadable(`A formula failed here with ${text}. Enter the value.`);
  if (RUNAWAY_QUOTE.test(text)) return new Unreadable('A quotation mark opens here and runs into the rows below.');
  return markedText(text) ?? asTyped(text);
}

/** A barcode, SKU or bin code, of which every character matters. */
export function readCode(cell: NonNullable<Cell>): string | Unreadable {
  const written = String(cell).trim();
  if (SCIENTIFIC.test(written) || (typeof cell === 'number' && Math.abs(cell) >= FIRST_INEXACT_NUMBER)) {
    return new Unreadable(
      `${quoted(written)} has lost digits: a spreadsheet rounded it to scientific notation. ${RETYPE}`,
    );
  }
  return readText(cell);
}

const FULL_WIDTH = /[\uff01-\uff5e]+/g;

function fromText<Value>(cell: NonNullable<Cell>, read: (text: string) => Value | Unreadable): Value | Unreadable {
  if (cell instanceof Date) return new Unreadable('This is a date. Format the column as General, and enter it again.');
  const text = readText(cell);
  return text instanceof Unreadable ? text : read(text.replace(FULL_WIDTH, (wide) => wide.normalize('NFKC')));
}

const THOUSANDS_OR_DECIMALS = /^([1-9]\d{0,2})([.,])(\d{3})$/;
const GROUPED = /^([1-9]\d{0,2}([\s'’.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,]0+)?$/;
const UNGROUPED = /^\+?(\d+)(?:[.,]0+)?$/;

const SPACED = /^(\d+(?:\s\d+)+)$/;
/** A UPC-A less its leading zero. A shorter number with marks in it is too likely to be a code of the site's own. */
const SHORTEST_FORMATTED_GTIN = 11;

/** A GTIN in a number format, or spaced as it is printed under its bars, still scans as bare digits. */
export function readItemBarcode(cell: NonNullable<Cell>): string | Unreadable {
  const written = String(cell).trim();
  const digits = (GROUPED.exec(written) ?? UNGROUPED.exec(written) ?? SPACED.exec(written))?.[1]?.replace(/\D/g, '');
  const isGtin = digits && digits.length >= SHORTEST_FORMATTED_GTIN && asGtin14(digits.padStart(14, '0'));
  return isGtin ? digits : readCode(cell);
}

function marksThousands(mark: string, tail: string, { separator, hasBareNumbers }: NumberStyle): boolean {
  // Commas separate cells where the decimal mark is a point, and semicolons where it is a comma.
  if (separator === ',') return mark === ',';
  if (mark === '.' && separator !== ';') return false;
  // 1,200 is whole in only one reading; 1,000 is whole in both.
  return tail !== '000' || hasBareNumbers;
}

export function readWholeNumber(cell: NonNullable<Cell>, style: NumberStyle): number | Unreadable {
  const notWhole = (): Unreadable => new Unreadable(`${quoted(String(cell).trim())} is not a whole number from 0 up.`);
  if (typeof cell === 'number') {
    // A formula's result can miss its whole number by a rounding error.
    return cell >= 0 && Math.abs(cell - Math.round(cell)) < 1e-9 ? Math.round(cell) : notWhole();
  }
  return fromText(cell, (text) => {
    if (SCIENTIFIC.test(text))
      return new Unreadable(`${quoted(text)} may have been rounded. Write out all its digits.`);
    const [, head, mark, tail] = THOUSANDS_OR_DECIMALS.exec(text) ?? [];
    if (mark && tail && !marksThousands(mark, tail, style)) {
      const readings = `${head}${tail} or ${Number(`${head}.${tail}`)}`;
      return new Unreadable(`${quoted(text)} is ambiguous: it could be ${readings}. Write it with digits only.`);
    }
    const digits = (GROUPED.exec(text) ?? UNGROUPED.exec(text))?.[1];
    return digits === undefined ? notWhole() : Number(digits.replace(/\D/g, ''));
  });
}

export function readDegrees(cell: NonNullable<Cell>): number | Unreadable {
  if (typeof cell === 'number') return cell;
  return fromText(cell, (text) => {
    const plain = text.replace('−', '-').replace(',', '.').replace(/\s*°$/, '');
    return /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(plain)
      ? Number(plain)
      : new Unreadable(`${quoted(text)} is not in decimal degrees, such as -77.0365.`);
  });
}

// A spreadsheet saves TRUE and FALSE in its own language.
const YES = /^(yes|y|true|t|1|x|wahr|vrai|verdadero|verdadeiro|vero|waar)$/i;
const NO = /^(no|n|false|f|0|falsch|faux|falso|onwaar)$/i;

export function readYesNo(cell: NonNullable<Cell>): boolean | Unreadable {
  return fromText(cell, (text) => {
    if (YES.test(text)) return true;
    return NO.test(text) ? false : new Unreadable(`${quoted(text)} is neither yes nor no.`);
  });
}
