import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readCode, readDegrees, readItemBarcode, readText, readWholeNumber, readYesNo, Unreadable } from './cells';
import { markAsText } from './text-mark';

const outcome = (value: unknown) => (value instanceof Unreadable ? value.cause : value);
const ambiguous = expect.stringContaining('ambiguous');
const notWhole = expect.stringContaining('not a whole number');

test.each([
  ['1200', ',', 1200],
  ['1,200', ',', 1200],
  ['１２００', ',', 1200],
  ['1²', ',', notWhole],
  ['1,000', ',', 1000],
  ['1 200', ',', 1200],
  ['1\u00a0200', ';', 1200],
  ['1\u202f200,00', ';', 1200],
  ["1'200", ';', 1200],
  ['1,200', ';', 1200],
  ['1.200', ';', 1200],
  ['1,200', '\t', 1200],
  ['1,200.00', ',', 1200],
  ['1.200,00', ';', 1200],
  ['1.200.000', ',', 1_200_000],
  ['12.0', ',', 12],
  ['12,00', ';', 12],
  ['0.000', ',', 0],
  ['1.200', ',', ambiguous],
  ['1.000', ',', ambiguous],
  ['1.200', '\t', ambiguous],
  ['1,000', ';', ambiguous],
  ['1.000', ';', ambiguous],
  ['1,5', ';', notWhole],
  ['1,20', ',', notWhole],
  ['0,500', ';', notWhole],
  ['12 34', ',', notWhole],
  ['1,200.5', ',', notWhole],
  ['1.2E+03', ',', expect.stringContaining('rounded')],
  ['-3', ',', notWhole],
  ['(3)', ',', notWhole],
  ['0x10', ',', notWhole],
  ['12 pcs', ',', notWhole],
])('the quantity %j between %j', (cell, separator, wanted) => {
  expect(outcome(readWholeNumber(cell, { separator, hasBareNumbers: false }))).toEqual(wanted);
});

test('1.000 is a thousand in a column that writes other numbers with no decimals', () => {
  expect(readWholeNumber('1.000', { separator: ';', hasBareNumbers: true })).toBe(1000);
});

test("a workbook's number is whole up to a formula's rounding", () => {
  const read = (cell: number) => outcome(readWholeNumber(cell, { hasBareNumbers: true }));
  expect([read(0.1 * 3 * 10), read(1.2), read(-1)]).toEqual([3, notWhole, notWhole]);
});

test('codes stay text, unless they have lost digits', () => {
  expect(['0012', '12E45', '="0012"', "'0012", "'Tis", 4006381333931].map(readCode)).toEqual([
    ...['0012', '12E45', '0012', '0012', "'Tis", '4006381333931'],
  ]);
  for (const cell of ['4.00638E+12', '4,00638e+12', '4E+12', '4.00638E12', 123456789012345680]) {
    expect(outcome(readCode(cell))).toContain('lost digits');
  }
});

test('a GTIN in a number format is its digits, and any other barcode stays as written', () => {
  const formatted = [
    '4006381333931.0',
    '4006381333931,00',
    '4,006,381,333,931',
    '4.006.381.333.931',
    '4 006381 333931',
  ];
  expect(formatted.map(readItemBarcode)).toEqual(formatted.map(() => '4006381333931'));
  expect(readItemBarcode('36,000,291,452.00')).toBe('36000291452');
  const others = ['4,006,381,333,932', '96.385.074', '12.0', '036000291452'];
  expect(others.map(readItemBarcode)).toEqual(others);
  expect(formatted.map(markAsText).map(readItemBarcode)).toEqual(formatted);
});

test('degrees take either decimal mark', () => {
  expect(['52.37', '52,37', '−4.5°'].map(readDegrees)).toEqual([52.37, 52.37, -4.5]);
  expect(outcome(readDegrees('52°22′N'))).toContain('decimal degrees');
});

test('yes and no', () => {
  expect(['Yes', 'TRUE', 1, true, 'no', 0, false].map(readYesNo)).toEqual([
    true,
    true,
    true,
    true,
    false,
    false,
    false,
  ]);
  expect(['WAHR', 'VRAI', 'FALSCH', 'FALSO'].map(readYesNo)).toEqual([true, true, false, false]);
  expect(outcome(readYesNo('maybe'))).toContain('neither');
});

test('what a spreadsheet would run or rewrite is marked, and nothing else', () => {
  const atRisk = ['=1+1', '+1', '-A', '@x', '0012', '4006381333931', '1-2', '01-02-03', '1E5', 'MAR1', '1.50', 'TRUE'];
  expect(atRisk.map(markAsText)).toEqual(atRisk.map((text) => `'${text}`));
  const safe = ['12', 'A-01-02', 'Tape 48 mm', '3" tape', "'Tis", 'Marker 2', '2027-01-06T10:00:00.000Z'];
  expect(safe.map(markAsText)).toEqual(safe);
});

test('any marked text reads back as it was', () => {
  const piece = fc.constantFrom(...`'="+-@#0 1.,\nE\u00a0\u200b\u0301`, '#N/A', 'jan', '4.1E+12', 'x');
  const text = fc.string({ unit: piece, minLength: 1, maxLength: 6 }).filter((each) => each === each.trim());
  fc.assert(
    fc.property(text, (each) => {
      expect([readText(markAsText(each)), readCode(markAsText(each))]).toEqual([each, each]);
    }),
    { seed: 5, numRuns: 3000 },
  );
});
