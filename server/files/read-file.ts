import { isBlank } from '@fieldops/domain/imports/cells';
import type { Findings } from '@fieldops/domain/imports/findings';
import { chooseSheet, findHeader, type Header, headerFit, type Sheet } from '@fieldops/domain/imports/header';
import { columnNames, type ImportKind, MAX_IMPORT_ROWS } from '@fieldops/domain/imports/kinds';
import { type FileRow, isTotalRow, rowReader } from '@fieldops/domain/imports/rows';
import { refusal } from '@fieldops/domain/refusals';
import { readCsv, tooManyRows } from './read-csv';
import { readWorkbook } from './read-workbook';
import { eachInSlices } from './slices';

const ZIP = '504b0304';
const WRONG_FORMATS: Record<string, string> = {
  d0cf11e0: 'an old Excel file (.xls), or one with a password',
  '25504446': 'a PDF',
};

async function readSheet(kind: ImportKind, bytes: Buffer): Promise<Sheet> {
  if (bytes.length === 0) throw refusal('bad_file', 'The file is empty.');
  const signature = bytes.toString('hex', 0, 4);
  const wrong = WRONG_FORMATS[signature];
  if (wrong) throw refusal('bad_file', `This is ${wrong}. Save the table as a plain xlsx or CSV UTF-8.`);
  return signature === ZIP ? chooseSheet(kind, await readWorkbook(bytes)) : readCsv(kind, bytes);
}

/** One line that is more than a header is most likely a whole table without its line ends. */
function checkLineEnds(kind: ImportKind, { separator, rows }: Sheet): void {
  const [line = []] = rows;
  if (!separator || rows.length > 1 || line.filter((cell) => !isBlank(cell)).length <= headerFit(kind, rows)) return;
  const wanted = `a header (${columnNames(kind).join(', ')}) with rows below it`;
  throw refusal('bad_file', `The file has only one line, and needs ${wanted}. With curl, use --data-binary, not -d.`);
}

export interface ReadFile<Kind extends ImportKind> {
  sheetName: string | undefined;
  header: Header;
  /** Those that could be read. The faults of the others are in `errors`. */
  rows: FileRow<Kind>[];
}

export async function readFile<Kind extends ImportKind>(
  kind: Kind,
  bytes: Buffer,
  errors: Findings,
): Promise<ReadFile<Kind>> {
  const sheet = await readSheet(kind, bytes);
  checkLineEnds(kind, sheet);
  const header = findHeader(kind, sheet.rows);
  const body = sheet.rows.slice(header.index + 1);
  while (body.at(-1)?.every(isBlank)) body.pop();
  if (isTotalRow(body.at(-1) ?? [])) body.pop();
  if (body.filter((cells) => !cells.every(isBlank)).length > MAX_IMPORT_ROWS) throw tooManyRows();

  const read = rowReader(kind, sheet, header, errors);
  const rows: FileRow<Kind>[] = [];
  await eachInSlices(body, (cells, index) => {
    const row = read(cells, header.index + index + 2);
    if (row) rows.push(row);
  });
  return { sheetName: sheet.name, header, rows };
}
