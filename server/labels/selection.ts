import { type LabelQuery, MAX_LABELS } from '@fieldops/domain/api/labels';
import { nameKey } from '@fieldops/domain/barcode/keys';
import { refusal } from '@fieldops/domain/refusals';
import { compareNames, plural } from '@fieldops/domain/words';
import { sql } from 'kysely';
import { IN_USE } from '../catalog/uniqueness';
import { hasWords } from '../db/paging';
import type { Db } from '../db/tables';

export interface Label {
  title: string;
  detail: string;
  barcode: string;
}

/** A range that ends at A-3 takes in A-3-1, but not A-30. */
function inRange(code: string, from: string, to: string): boolean {
  const splitsNumber = /\d$/.test(to) && /\d/.test(code.charAt(to.length));
  return compareNames(code, from) >= 0 && (compareNames(code, to) <= 0 || (code.startsWith(to) && !splitsNumber));
}

async function binLabels(db: Db, { siteId, locationId, from = '', to = '' }: LabelQuery): Promise<Label[]> {
  let bins = db
    .selectFrom('locations')
    .select(['code', 'codeKey', 'barcode'])
    .where('siteId', '=', siteId)
    .where(IN_USE);
  if (locationId) bins = bins.where('id', '=', locationId);
  return (await bins.execute())
    .filter(({ codeKey }) => inRange(codeKey, nameKey(from), nameKey(to)))
    .sort((a, b) => compareNames(a.codeKey, b.codeKey))
    .map(({ code, barcode }) => ({ title: code, detail: barcode === code ? '' : barcode, barcode }));
}

async function itemLabels(db: Db, { search = '' }: LabelQuery): Promise<Label[]> {
  const items = await db
    .selectFrom('items')
    .select(['sku', 'name', 'barcode'])
    .where(IN_USE)
    .where(hasWords(sql.ref('searchKey'), search))
    .orderBy('skuKey')
    .limit(MAX_LABELS + 1)
    .execute();
  return items.map(({ sku, name, barcode }) => ({ title: sku, detail: name, barcode }));
}

export async function selectLabels(db: Db, query: LabelQuery): Promise<Label[]> {
  const ofItems = query.kind === 'items';
  const labels = await (ofItems ? itemLabels : binLabels)(db, query);
  const filter = ofItems ? 'search' : 'range';
  if (labels.length === 0) {
    if (query.locationId) throw refusal('not_found', 'That bin');
    throw refusal('invalid', `No ${ofItems ? 'item' : 'bin'} matches. Check the ${filter}.`);
  }
  if (labels.length > MAX_LABELS) {
    throw refusal('invalid', `Print at most ${plural(MAX_LABELS, 'label')} at once. Narrow the ${filter}.`);
  }
  return labels;
}
