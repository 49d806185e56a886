// Reads a workbook off the main thread, which the parser would hold for seconds.
// Plain JavaScript, so that Node can start it from the sources as well as from the build.
import { parentPort, workerData } from 'node:worker_threads';
import { strFromU8, strToU8, Unzip, UnzipInflate, unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';

const { bytes, maxBytes, notCalculated } = workerData;
const PUSH_BYTES = 4096;
const MOST_CELLS = 10_000_000;
const FILLED_CELL = /<c r="([A-Z]+)(\d+)"[^<>/]*>/g;
const FAILED_FORMULA = /(<(?:\w+:)?c\s[^<>]*\bt=)["']e["']/g;
const FORMULA_WITHOUT_RESULT =
  /<c (r="\w+")(?![^<>]*t="str")[^<>]*><f\b[^<>]*(?:\/>|>[^<]*<\/f>)(?:<v ?\/>|<v><\/v>)?<\/c>/g;
const WHOLE_NUMBER_CELL =
  /<c (r="\w+") s="(\d+)"(?: t="n")?>(?:<f\b[^<>]*(?:\/>|>[^<]*<\/f>))?<v>(\d{1,15})(?:\.0)?<\/v><\/c>/g;

/** By unpacking, a little at a time: the sizes that a zip declares can be false. */
function unpacksTooLarge() {
  let unpacked = 0;
  const zip = new Unzip((part) => {
    part.ondata = (_error, chunk) => (unpacked += chunk?.length ?? 0);
    part.start();
  });
  zip.register(UnzipInflate);
  for (let start = 0; start < bytes.length && unpacked <= maxBytes; start += PUSH_BYTES) {
    zip.push(bytes.subarray(start, start + PUSH_BYTES));
  }
  return unpacked > maxBytes;
}

/** The parser fills the whole rectangle up to the farthest cell, so one stray cell can ask for gigabytes. */
function cellsSpanned(xml) {
  let [columns, rows] = [0, 0];
  for (const [, letters, row] of xml.matchAll(FILLED_CELL)) {
    columns = Math.max(
      columns,
      [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0),
    );
    rows = Math.max(rows, Number(row));
  }
  return columns * rows;
}

/** The parser would give a blank for a formula with no value, and so hide it. */
function withFormulaFaultsAsText(xml) {
  return xml
    .replace(FAILED_FORMULA, '$1"str"')
    .replace(FORMULA_WITHOUT_RESULT, `<c $1 t="str"><v>${notCalculated}</v></c>`);
}

/** For each cell style, the digits that its format pads a number to: 4 for `0000`, and undefined for most. */
function paddedWidths(styles) {
  const formatIdOf = (tag) => /\bnumFmtId="(\d+)"/.exec(tag)?.[1];
  const tagsIn = (xml, name) => xml.match(new RegExp(`<${name}\\s[^<>]*>`, 'g')) ?? [];
  const between = (name) => styles.slice(styles.indexOf(`<${name}`), styles.indexOf(`</${name}>`));
  const widths = new Map(
    tagsIn(between('numFmts'), 'numFmt').map((tag) => [
      formatIdOf(tag),
      /formatCode="(0{2,20})"/.exec(tag)?.[1].length,
    ]),
  );
  return tagsIn(between('cellXfs'), 'xf').map((tag) => widths.get(formatIdOf(tag)));
}

/** The parser reads no formats, so the bin that a sheet shows as 0012 would become bin 12. */
function withLeadingZeros(xml, widths) {
  return xml.replace(WHOLE_NUMBER_CELL, (cell, address, style, digits) =>
    widths[style] > digits.length ? `<c ${address} t="str"><v>${digits.padStart(widths[style], '0')}</v></c>` : cell,
  );
}

async function read() {
  let declared = 0;
  unzipSync(bytes, { filter: ({ originalSize }) => void (declared += originalSize) });
  if (declared > maxBytes || unpacksTooLarge()) return 'too_large';
  const parts = unzipSync(bytes, { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
  const widths = paddedWidths(strFromU8(parts['xl/styles.xml'] ?? new Uint8Array()));
  for (const name of Object.keys(parts).filter((each) => each.startsWith('xl/worksheets/'))) {
    const xml = strFromU8(parts[name]);
    if (cellsSpanned(xml) > MOST_CELLS) return 'too_spread';
    parts[name] = strToU8(withLeadingZeros(withFormulaFaultsAsText(xml), widths));
  }
  const sheets = await readWorkbook(zipSync(parts, { level: 0 }));
  // A sheet that is only a chart has no data.
  return sheets.map(({ sheet, data = [] }) => ({ name: sheet, rows: data.map(withoutTrailingBlanks) }));
}

function withoutTrailingBlanks(cells) {
  return cells.slice(0, cells.findLastIndex((cell) => cell !== null) + 1);
}

parentPort.postMessage(await read().catch(() => 'unreadable'));
