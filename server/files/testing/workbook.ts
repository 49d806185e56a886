import { strToU8, zipSync } from 'fflate';

/** `xml` is what follows the cell's address, for a formula, a date (`s="1"`), the format `0000` (`s="2"`) or an error. */
export type WorkbookCell = string | number | boolean | null | { xml: string };

const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** An xlsx file laid out as Excel saves one, with its text in shared strings. */
export function workbook(sheets: Record<string, WorkbookCell[][]>): Buffer {
  const strings = new Map<string, number>();
  const contentOf = (cell: NonNullable<WorkbookCell>): string => {
    if (typeof cell === 'object') return cell.xml;
    if (typeof cell === 'number') return `><v>${cell}</v>`;
    if (typeof cell === 'boolean') return ` t="b"><v>${Number(cell)}</v>`;
    if (!strings.has(cell)) strings.set(cell, strings.size);
    return ` t="s"><v>${strings.get(cell)}</v>`;
  };
  const rowOf = (cells: WorkbookCell[], index: number): string => {
    const filled = cells.map((cell, column) =>
      cell === null ? '' : `<c r="${String.fromCharCode(65 + column)}${index + 1}"${contentOf(cell)}</c>`,
    );
    return cells.length === 0 ? '' : `<row r="${index + 1}">${filled.join('')}</row>`;
  };
  const parts: Record<string, string> = {};
  let [listed, linked] = ['', ''];
  for (const [index, [name, rows]] of Object.entries(sheets).entries()) {
    const path = `worksheets/sheet${index + 1}.xml`;
    parts[`xl/${path}`] = `<worksheet ${MAIN}><sheetData>${rows.map(rowOf).join('')}</sheetData></worksheet>`;
    listed += `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index}"/>`;
    linked += `<Relationship Id="rId${index}" Type="${RELATIONS}/worksheet" Target="${path}"/>`;
  }
  const shared = [...strings.keys()].map(
    (text) => `<si><t>${text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</t></si>`,
  );
  parts['xl/workbook.xml'] = `<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets>${listed}</sheets></workbook>`;
  parts['xl/_rels/workbook.xml.rels'] = `<Relationships>${linked}</Relationships>`;
  parts['xl/sharedStrings.xml'] = `<sst ${MAIN}>${shared.join('')}</sst>`;
  const formats = '<numFmts><numFmt numFmtId="164" formatCode="0000"/></numFmts>';
  const styles = '<cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="164"/></cellXfs>';
  parts['xl/styles.xml'] = `<styleSheet ${MAIN}>${formats}${styles}</styleSheet>`;
  return Buffer.from(zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]))));
}
