import type { Address } from '@fieldops/domain/catalog';
import { distinctRows, type Planner, sameValues } from './plan';
import { eachInSlices, pages, SLICE_ROWS } from './slices';

export const planAddresses: Planner<'addresses'> = async (rows, { db, errors }) => {
  const stored = new Map<string, Address>();
  const storedPages = pages<Address & { searchKey: string }>((last) =>
    db
      .selectFrom('addresses')
      .selectAll()
      .where('searchKey', '>', last?.searchKey ?? '')
      .orderBy('searchKey')
      .limit(SLICE_ROWS)
      .execute(),
  );
  for await (const page of storedPages) for (const { searchKey, ...address } of page) stored.set(searchKey, address);

  const changes: Address[] = [];
  let updated = 0;
  await eachInSlices(await distinctRows(rows, 'address', errors), ([key, { row: _, ...after }]) => {
    const before = stored.get(key);
    if (before && sameValues(before, after)) return;
    changes.push(after);
    if (before) updated++;
  });
  return { created: changes.length - updated, updated, work: { kind: 'addresses', rows: changes } };
};
