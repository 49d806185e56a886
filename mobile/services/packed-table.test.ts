import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { PackedTable } from './packed-table';

const key = fc.oneof(
  fc.string({ unit: fc.constantFrom('a', 'b', ' ', '!', '"', '\\', '\t', '\n', 'é', '😀', '\ud800'), maxLength: 2 }),
  fc.constant('__proto__'),
);
const rounds = fc.array(fc.array(fc.tuple(key, fc.option(key, { nil: undefined })), { maxLength: 40 }));

test('a table agrees with a Map before and after each packing, whatever its keys and values hold', () => {
  fc.assert(
    fc.property(rounds, (changes) => {
      const model = new Map<string, string | undefined>();
      let table = new PackedTable<string>();
      for (const round of changes) {
        for (const [name, value] of round) {
          expect(table.get(name)).toBe(model.get(name));
          model.set(name, value);
          table.set(name, value);
        }
        const packed = new PackedTable<string>(table.pack());
        for (const each of [table, packed]) {
          expect([...model.keys()].map((name) => each.get(name))).toEqual([...model.values()]);
          expect(each.values().sort()).toEqual([...model.values()].filter((value) => value !== undefined).sort());
          for (const [name, value] of model)
            if (value !== undefined) expect(each.keysThatMayHold(value)).toContain(name);
        }
        table = new PackedTable(table.pack());
      }
    }),
    { seed: 1, numRuns: 60 },
  );
});
