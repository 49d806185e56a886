import { catalogIndex, itemDirectory, locationDirectory } from '@fieldops/domain/barcode/catalog-index';
import { lookupsFor, readBarcode, type Scan } from '@fieldops/domain/barcode/reader';
import type { Db } from '../db/tables';
import { ITEM_COLUMNS, LOCATION_COLUMNS, toLocation } from './rows';
import { IN_USE } from './uniqueness';

/** Fetches the few records that the code could mean, and lets the phone's own reader choose. */
export async function readScan(db: Db, siteId: string, code: string): Promise<Scan> {
  const keys = ['', ...lookupsFor(code).map(({ key }) => key)].filter((key) => !key.includes('\0'));
  const items = db.selectFrom('items').select(ITEM_COLUMNS).where(IN_USE);
  const bins = db.selectFrom('locations').select(LOCATION_COLUMNS).where(IN_USE).where('siteId', '=', siteId);
  const itemRows = await items
    .where('barcodeKey', 'in', keys)
    .unionAll(items.where('skuKey', 'in', keys))
    .execute();
  const binRows = await bins
    .where('barcodeKey', 'in', keys)
    .unionAll(bins.where('codeKey', 'in', keys))
    .execute();
  return readBarcode(code, catalogIndex(itemDirectory(itemRows), locationDirectory(binRows.map(toLocation))));
}
