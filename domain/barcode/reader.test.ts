import { expect, test } from 'vitest';
import { bin, item } from '../testing/floor';
import { catalogIndex, itemDirectory, locationDirectory } from './catalog-index';
import { readBarcode } from './reader';

const [tissue, pen] = [item('Tissue', '036000291452'), item('Pen', '4006381333931')];
const catalog = catalogIndex(
  itemDirectory([tissue, pen]),
  locationDirectory(['0012', '12', 'A-01-02'].map((code) => bin(code))),
);

test.each(['036000291452', '0036000291452', '00036000291452', ']E00036000291452', '036000291452\t'])(
  '%j is the item stored as a UPC-A',
  (code) => {
    expect(readBarcode(code, catalog)).toEqual({ kind: 'item', item: tissue });
  },
);

test('a GS1 label gives its item and quantity', () => {
  expect(readBarcode(']C1010400638133393110LOT7\u001d3012', catalog)).toEqual({ kind: 'item', item: pen, qty: 12 });
});

test.each(['010400638133393110LOT73012', '(01)04006381333931', 'https://example.com/01/04006381333931'])(
  '%s gives its item and no guessed quantity',
  (code) => {
    expect(readBarcode(code, catalog)).toEqual({ kind: 'item', item: pen });
  },
);

test.each(['4006381333932', '(01)04006381333932', '012', ''])('%j is unknown', (code) => {
  expect(readBarcode(code, catalog)).toEqual({ kind: 'unknown', code });
});

test.each([
  ['0012', '0012'],
  ['12', '12'],
  [' a-01-02 ', 'A-01-02'],
])('%j is the bin %s', (code, id) => {
  expect(readBarcode(code, catalog)).toEqual({ kind: 'location', location: bin(id) });
});

test('a label finds an item whose leading zero a spreadsheet dropped', () => {
  const stripped = item('Tissue', '36000291452');
  expect(readBarcode('036000291452', catalogIndex(itemDirectory([stripped]), locationDirectory()))).toEqual({
    kind: 'item',
    item: stripped,
  });
});
