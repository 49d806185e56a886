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

async function read() {
  let declared = 0;
  unzipSync(bytes, { filter: ({ originalSize }) => void (declared += originalSize) });
  if (declared > maxBytes || unpacksTooLarge()) return 'too_large';
  const parts = unzipSync(bytes, { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
  for (const name of Object.keys(parts).filter((each) => each.startsWith('xl/worksheets/'))) {
    const xml = strFromU8(parts[name]);
    if (cellsSpanned(xml) > MOST_CELLS) return 'too_spread';
    parts[name] = strToU8(withFormulaFaultsAsText(xml));
  }
  const sheets = await readWorkbook(zipSync(parts, { level: 0 }));
  return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map(withoutTrailingBlanks) }));
}

function withoutTrailingBlanks(cells) {
  return cells.slice(0, cells.findLastIndex((cell) => cell !== null) + 1);
}

parentPort.postMessage(await read().catch(() => 'unreadable'));
