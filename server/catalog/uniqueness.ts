import { barcodeKey, nameKey } from '@fieldops/domain/barcode/keys';
import type { Item, Location } from '@fieldops/domain/catalog';
import { refusal } from '@fieldops/domain/refusals';
import { sql, type SqlBool } from 'kysely';
import type { Db } from '../db/tables';

/** Spelled out, not bound, so that the databases use the indexes of records in use. */
export const IN_USE = sql<SqlBool>`archived = 0`;

/** A barcode means one thing: among all items and, for a bin, among its site's bins. Hold the catalog first. */
export async function checkUnique(db: Db, record: Item | Location): Promise<void> {
  const items = db.selectFrom('items').select('name').where(IN_USE).where('id', '!=', record.id);
  const bins = db
    .selectFrom('locations')
    .select('code')
    .where(IN_USE)
    .where('id', '!=', record.id)
    .$call((query) => ('siteId' in record ? query.where('siteId', '=', record.siteId) : query));

  if ('sku' in record) {
    const owner = await items.where('skuKey', '=', nameKey(record.sku)).executeTakeFirst();
    if (owner) throw refusal('duplicate', 'SKU', record.sku, owner.name);
  } else {
    const owner = await bins.where('codeKey', '=', nameKey(record.code)).executeTakeFirst();
    if (owner) throw refusal('duplicate', 'code', record.code, 'another bin');
  }
  const key = barcodeKey(record.barcode);
  const item = await items.where('barcodeKey', '=', key).executeTakeFirst();
  if (item) throw refusal('duplicate', 'barcode', record.barcode, item.name);
  const bin = await bins.where('barcodeKey', '=', key).executeTakeFirst();
  if (bin) throw refusal('duplicate', 'barcode', record.barcode, `bin ${bin.code}`);
}
