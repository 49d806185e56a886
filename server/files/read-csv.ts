import { pipeline } from 'node:stream/promises';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { RowsRefusal } from '@fieldops/domain/imports/findings';
import { HEADER_SEARCH_ROWS, headerFit, type Sheet } from '@fieldops/domain/imports/header';
import { type ImportKind, MAX_IMPORT_ROWS } from '@fieldops/domain/imports/kinds';
import { type Refusal, refusal } from '@fieldops/domain/refusals';
import { figure } from '@fieldops/domain/words';
import { CsvError, type Options, parse } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';

const SEPARATORS = [',', ';', '\t', '|', ':', '^', '~'];
const SLICE_BYTES = 64 * 1024;
const MAX_ROW_BYTES = 64 * 1024;
/** A spreadsheet can save its whole grid, empty rows and all. */
const MOST_LINES = 2 ** 20;
const EMPTY_ROW: string[] = [];

export function tooManyRows(): Refusal {
  return refusal('too_large', `${figure(MAX_IMPORT_ROWS)} rows in one file`);
}

function dialect(separator: string): Options {
  return {
    delimiter: separator,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    // Inches: 3" tape.
    relax_quotes: true,
    ltrim: true,
    max_record_size: MAX_ROW_BYTES,
  };
}

/** The one that Excel's `sep=` line names, or else the one under which the header reads best. */
function separatorOf(kind: ImportKind, text: string): string {
  const declared = /^"?sep=([^"\r\n])/i.exec(text)?.[1];
  if (declared) return declared;
  const start = text.slice(0, SLICE_BYTES);
  const fits = SEPARATORS.map((separator) =>
    headerFit(
      kind,
      parseAtOnce(start, { ...dialect(separator), to: HEADER_SEARCH_ROWS, skip_records_with_error: true }),
    ),
  );
  return SEPARATORS[fits.indexOf(Math.max(...fits))] ?? ',';
}

async function* slicesOf(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    yield bytes.subarray(start, start + SLICE_BYTES);
    await nextTurn();
  }
}

export async function readCsv(kind: ImportKind, bytes: Uint8Array): Promise<Sheet> {
  const text = legacyHookDecode(bytes);
  const undecoded = text.search(/[\ufffd\0]/);
  if (undecoded >= 0) {
    const row = text.slice(0, undecoded).split(/\r\n?|\n/, MOST_LINES).length;
    const cause = 'This is not UTF-8 text, so names would be garbled. Save the file as CSV UTF-8 or xlsx.';
    throw new RowsRefusal([{ row, column: null, cause }]);
  }

  const separator = separatorOf(kind, text);
  const rows: string[][] = [];
  let filled = 0;
  const parser = parse(dialect(separator)).on('data', (cells: string[]) => {
    rows.push(cells.some(Boolean) ? cells : EMPTY_ROW);
    if (rows.at(-1) !== EMPTY_ROW) filled++;
    if (filled > MAX_IMPORT_ROWS + HEADER_SEARCH_ROWS || rows.length > MOST_LINES) parser.destroy(tooManyRows());
  });
  await pipeline(slicesOf(Buffer.from(text)), parser).catch((error: unknown) => {
    if (!(error instanceof CsvError)) throw error;
    const cause = 'This row does not end. Look for a quotation mark that is not closed.';
    throw new RowsRefusal([{ row: parser.info.records + 1, column: null, cause }]);
  });
  return { separator, rows };
}
