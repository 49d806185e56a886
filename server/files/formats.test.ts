import { filesApi } from '@fieldops/domain/api/files';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@fieldops/domain/imports/kinds';
import { unzipSync, strFromU8, strToU8, zipSync } from 'fflate';
import { beforeAll, expect, test } from 'vitest';
import { describeApi } from '../testing/server';
import { Office } from './testing/office';
import { workbook } from './testing/workbook';

const TABLE = [
  ['sku', 'name', 'barcode', 'unit'],
  ['F-1', 'Crème, 3" wide', '036000291452', 'roll'],
  ['F-2', '倉庫; box', '', 'box'],
];
const PREVIEW = { preview: 'true' };
const joined = (separator: string, rows = TABLE) =>
  rows
    .map((row) => row.map((cell) => (/[",;]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell)).join(separator))
    .join('\n');
const CLEAN = joined(',');
const utf16 = (text: string) => Buffer.from(`\ufeff${text}`, 'utf16le');

describeApi('files as people save them', (server) => {
  let office: Office;
  beforeAll(async () => void (office = await Office.open(server)));

  test.each<[string, string | Buffer]>([
    ['commas', CLEAN],
    ['semicolons', joined(';')],
    ['tabs', joined('\t')],
    ['bars', joined('|')],
    ['spaces after commas', joined(', ')],
    ['a sep= line', `sep=!\r\n${joined('!')}`],
    ['a BOM', `\ufeff${CLEAN}`],
    ['UTF-16 LE', utf16(joined('\t'))],
    ['UTF-16 BE', utf16(CLEAN).swap16()],
    ['mixed line ends', CLEAN.replace('\n', '\r\n').replace('roll\n', 'roll\r')],
    ['header case and spaces', CLEAN.replace('sku,name,barcode,unit', ' SKU ,Item Name,Bar_code*,UNIT')],
    ['a title with another separator', `Items, all sites, by name\n\nName:;North\n${joined(';')}`],
    ['empty rows', `\n,,,\n${CLEAN.replaceAll('\n', '\n\n, ,,\n')}\n,,,\n\n`],
    ['ruled lines and a fence', `\`\`\`csv\n${CLEAN.replace('\n', '\n---,----,-------,----\n')}\n\`\`\``],
    ['a total row', `${CLEAN}\nTotal,,"1,200",\n\n`],
    ['no-break spaces and split accents', CLEAN.normalize('NFD').replace(' wide', '\u00a0wide')],
    ['a repeated header', CLEAN.replace('F-2', 'sku,name,barcode,unit\nF-2')],
    [
      'other columns in another order',
      joined(
        ',',
        TABLE.map((row) => ['note', ...[...row].reverse(), '']),
      ),
    ],
    ['xlsx', workbook({ Sheet1: TABLE })],
    ['xlsx with a title and notes', workbook({ Notes: [['Read me']], Data: [['Items'], [], ...TABLE] })],
  ])('%s', async (_, file) => {
    expect(await office.load('items', file, PREVIEW)).toMatchObject({ rows: 2, created: 2, sample: TABLE.slice(1) });
  });

  test('a file that curl sent without its line ends, or in a form, is refused with the way to send it', async () => {
    const advice = { status: 422, detail: expect.stringContaining('--data-binary') };
    expect(await office.refused('items', CLEAN.replaceAll('\n', ''))).toMatchObject(advice);
    expect(await office.refused('locations', 'codeA-1A-2')).toMatchObject(advice);
    expect(await office.load('items', 'sku,name,barcode,unit')).toMatchObject({ rows: 0 });
    const payload = new FormData();
    payload.append('file', new Blob([CLEAN]), 'items.csv');
    const headers = { authorization: `Bearer ${office.w.admin.token}` };
    const response = await server.app.inject({ method: 'POST', url: '/api/imports/items', headers, payload });
    expect(response.json()).toMatchObject(advice);
  });

  test.each(['text/csv', 'text/plain', 'application/json', 'application/x-www-form-urlencoded', undefined])(
    'the content type %s',
    async (type) => {
      const headers = { authorization: `Bearer ${office.w.admin.token}`, ...(type && { 'content-type': type }) };
      const url = '/api/imports/items?preview=true';
      const response = await server.app.inject({ method: 'POST', url, headers, payload: Buffer.from(CLEAN) });
      expect(response.json()).toMatchObject({ created: 2 });
    },
  );

  test('bytes that are not UTF-8 are refused, never garbled', async () => {
    const windows = Buffer.from('sku,name\nF-1,Tape\nF-2,Crème', 'latin1');
    expect(await office.errors('items', windows)).toEqual([expect.stringMatching(/^3 null: .*UTF-8 or xlsx/)]);
    expect((await office.refused('items', Buffer.from(CLEAN, 'utf16le'))).detail).toContain('UTF-8 or xlsx');
  });

  test.each<[string | Buffer, string]>([
    ['', 'empty'],
    ['%PDF-1.7\n', 'a PDF'],
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), '.xls'],
    [Buffer.from(zipSync({ 'content.xml': strToU8('<a/>') })), 'not an xlsx'],
    [workbook({ Sheet1: TABLE }).subarray(0, 300), 'damaged'],
    ['F-1,Tape\nF-2,Film', 'No header'],
    ['name,barcode\nTape,1', 'Row 1, sku: The header lacks'],
    ['sku,name,Name\nF-1,a,b', 'Row 1, name: The header has this column twice'],
    ['sku,name\nF-1,Tape, clear', 'Row 2: It has more cells'],
    ['sku,name\nF-1,Tape\nF-2,"Film\nF-3,Box', 'Row 3: This row does not end'],
    ['sku,name\nF-1,"Film\nF-2,3" tape\n', 'Row 2, name: A quotation mark opens'],
    [workbook({ North: TABLE, South: TABLE }), 'Several sheets could hold the items: "North", "South"'],
  ])('a file that cannot be read says why: %#', async (file, cause) => {
    expect(await office.refused('items', file)).toMatchObject({ status: 422, detail: expect.stringContaining(cause) });
  });

  test('one workbook serves each kind', async () => {
    const file = workbook({
      Bins: [
        ['Code', 'Path order', 'Blocked'],
        [12, 7, true],
      ],
      Goods: [
        ['sku', 'name', 'barcode'],
        [1001, { xml: ' t="str"><f>"Ta"&amp;"pe"</f><v>Tape</v>' }, 4006381333931],
      ],
      Counted: [
        ['Location', 'SKU', 'Quantity'],
        [12, 1001, { xml: '><f>3*400</f><v>1200</v>' }],
      ],
    });
    expect(await office.load('items', file)).toMatchObject({
      sheet: 'Goods',
      sample: [['1001', 'Tape', '4006381333931']],
    });
    expect(await office.load('locations', file)).toMatchObject({ sheet: 'Bins', sample: [['12', '7', 'true']] });
    await office.load('stock', file);
    expect(await office.rows('stock', '12')).toEqual([['12', '1001', '1200']]);
  });

  test('cells that a spreadsheet has spoiled are named', async () => {
    const spoiled = [
      ' s="1"><v>45000</v>',
      ' t="e"><f>X()</f><v>#N/A</v>',
      '><f>A1</f><v></v>',
      '><v>1.2345678901234501E+17</v>',
    ];
    const file = workbook({
      S: [['Title'], [], ['code', 'barcode'], ...spoiled.map((xml, row) => [`S-${row}`, { xml }])],
    });
    expect(await office.errors('locations', file)).toEqual([
      expect.stringMatching(/^4 barcode: .*into a date/),
      expect.stringMatching(/^5 barcode: .*#N\/A/),
      expect.stringMatching(/^6 barcode: .*no saved result/),
      expect.stringMatching(/^7 barcode: .*lost digits/),
    ]);
  });

  test('a number that the sheet shows with leading zeros keeps them', async () => {
    const padded = { xml: ' s="2"><v>12</v>' };
    const file = workbook({
      S: [
        ['code', 'capacity'],
        [padded, padded],
        [12, 12],
      ],
    });
    expect((await office.load('locations', file, PREVIEW)).sample).toEqual([
      ['0012', '12'],
      ['12', '12'],
    ]);
  });

  test('a sheet that is only a chart is passed over', async () => {
    const parts = unzipSync(workbook({ Chart: [], S: TABLE }));
    const path = 'xl/_rels/workbook.xml.rels';
    parts[path] = strToU8(strFromU8(parts[path]!).replace('/worksheet"', '/chartsheet"'));
    expect(await office.load('items', Buffer.from(zipSync(parts)), PREVIEW)).toMatchObject({ sheet: 'S', rows: 2 });
  });

  test('a stray cell in the far corner of a sheet does not exhaust the server', async () => {
    const parts = unzipSync(workbook({ S: TABLE }));
    const stray = '<row r="1000000"><c r="XFD1000000"><v>1</v></c></row></sheetData>';
    const path = 'xl/worksheets/sheet1.xml';
    parts[path] = strToU8(strFromU8(parts[path]!).replace('</sheetData>', stray));
    expect((await office.refused('items', Buffer.from(zipSync(parts)))).detail).toContain('far outside');
  });

  test('a file past a limit is refused, and the limit is named', async () => {
    const packed = Buffer.from(zipSync({ 'xl/big.xml': new Uint8Array(MAX_IMPORT_BYTES + 1) }));
    const understated = Buffer.from(packed);
    understated.writeUInt32LE(10, 22);
    understated.writeUInt32LE(10, understated.lastIndexOf('PK\x01\x02') + 24);
    for (const [file, limit] of [
      [Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a'), '20 MB'],
      [packed, '20 MB unpacked'],
      [understated, '20 MB unpacked'],
      [`code\n${'A\n'.repeat(MAX_IMPORT_ROWS + 1)}`, '200,000 rows'],
      [`code\n${'A\n'.repeat(5_000_000)}`, '200,000 rows'],
    ] as const) {
      expect(await office.refused('locations', file)).toMatchObject({
        status: 413,
        detail: expect.stringContaining(limit),
      });
    }
    const atLimit = `code\n${'A\n'.repeat(MAX_IMPORT_ROWS)}\n,\n`;
    expect((await office.load('locations', atLimit, PREVIEW)).rows).toBe(MAX_IMPORT_ROWS);
  });

  test.each(['items', 'locations', 'stock', 'addresses'] as const)('the %s template imports', async (kind) => {
    const { rawPayload } = await office.w.admin.send(filesApi.template, { id: kind });
    expect(await office.load(kind, rawPayload)).toMatchObject({ rows: 0, ignoredColumns: [] });
  });
});
