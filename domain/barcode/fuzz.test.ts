import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_QTY, MINUTE_MS } from '../limits';
import { bin, item } from '../testing/floor';
import { FULL_COUNT } from '../testing/full-count';
import { catalogIndex, itemDirectory, locationDirectory } from './catalog-index';
import { readBarcode } from './reader';

const RUNS = { seed: 1, numRuns: FULL_COUNT ? 1_000_000 : 10_000 };
const PEN = '4006381333931';
const catalog = catalogIndex(itemDirectory([item('Pen', PEN)]), locationDirectory([bin('A-01')]));

const fragment = fc.oneof(
  fc.constantFrom(PEN, `010${PEN}`, `(01)0${PEN}`, `(02)0${PEN}`, `https://example.com/01/0${PEN}`, 'A-01'),
  fc.constantFrom('30', '37', '(30)', '(37)', '?30=', '&37=', '10', '21', '00', '3103', '(', ')', '*', '%', '/'),
  fc.constantFrom('\u001d', '<GS>', ']C1', ']E4', ']d2', '\u0000', '\ud800', '\udfff', '\t', '\r\n', ' ', '__proto__'),
  fc.constantFrom('0', '-1', '1e9', '1.5', '99999', '100000', '9'.repeat(400), '١٢'),
  fc.nat(99_999_999).map(String),
  fc.string({ unit: 'binary', maxLength: 6 }),
);
const scanned = fc.array(fragment, { maxLength: 6 }).map((fragments) => fragments.join(''));

test(
  `${RUNS.numRuns} garbled codes: none throws, finds what it does not name, or gives a quantity out of range`,
  { timeout: 10 * MINUTE_MS },
  () => {
    const seen = new Set<string>();
    fc.assert(
      fc.property(scanned, (code) => {
        const scan = readBarcode(code, catalog);
        seen.add('qty' in scan ? 'quantity' : scan.kind);
        if (scan.kind === 'unknown') return scan.code === code.trim();
        if (scan.kind === 'location') return code.includes('A-01');
        const { qty = 1 } = scan;
        return code.includes(PEN) && Number.isInteger(qty) && qty >= 1 && qty <= MAX_QTY;
      }),
      RUNS,
    );
    expect([...seen].sort()).toEqual(['item', 'location', 'quantity', 'unknown']);
  },
);

test.each(['0', '30', '(01)', '(', '*', '\u001d', '10'])('%j, repeated as by a stuck key, is unknown', (key) => {
  for (const start of ['', '30', 'https://'])
    expect(readBarcode(start + key.repeat(7000), catalog).kind).toBe('unknown');
});
