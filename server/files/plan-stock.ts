import { setImmediate as nextTurn } from 'node:timers/promises';
import { nameKey } from '@fieldops/domain/barcode/keys';
import { qtyField } from '@fieldops/domain/fields';
import { Findings, quoted } from '@fieldops/domain/imports/findings';
import { levelKey } from '@fieldops/domain/stock/transfers';
import { inChunks } from '../db/prepared';
import { type Opening, withoutHistory } from './opening-stock';
import type { Planner } from './plan';
import { eachInSlices, SLICE_ROWS } from './slices';
import { storedItems, storedLocations } from './stored';

export const planStock: Planner<'stock'> = async (rows, { db, siteId, actorId, errors }) => {
  const [bins, items] = [await storedLocations(db, siteId), await storedItems(db)];
  const distinct = new Map<string, Opening>();
  await eachInSlices(rows, ({ row, location, sku, qty }) => {
    const [bin, item] = [bins.get(nameKey(location)), items.get(nameKey(sku))];
    if (!bin) errors.add(row, 'location', `This site has no bin ${quoted(location)}. Import locations first.`);
    if (!item) errors.add(row, 'sku', `No item has the SKU ${quoted(sku)}. Import items first.`);
    if (!bin || !item) return;
    const key = levelKey(bin.id, item.id);
    const first = distinct.get(key);
    if (first) errors.add(row, 'sku', `${sku} in ${location} is also in row ${first.row}. Put its total in one row.`);
    else distinct.set(key, { row, location, sku, qty, locationId: bin.id, itemId: item.id });
  });

  const skipped = new Findings();
  const openings: Opening[] = [];
  for (const slice of inChunks([...distinct.values()], SLICE_ROWS)) {
    for (const opening of await withoutHistory(db, siteId, slice, skipped)) {
      const fault = qtyField.safeParse(opening.qty).error?.issues[0];
      if (fault) errors.add(opening.row, 'qty', `${fault.message}.`);
      else if (opening.qty > 0) openings.push(opening);
    }
    await nextTurn();
  }
  // In the order of the indexes, the writes touch far fewer pages.
  openings.sort((a, b) => (a.locationId < b.locationId ? -1 : 1));
  return { created: openings.length, updated: 0, skipped, work: { kind: 'stock', siteId, actorId, rows: openings } };
};
