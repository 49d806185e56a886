import { labelKey, naturalKey } from '@fieldops/domain/barcode/keys';
import { DEFAULT_UNIT, type Item, type Location, locationSchema } from '@fieldops/domain/catalog';
import { type Findings, quoted } from '@fieldops/domain/imports/findings';
import { newId } from '../db/ids';
import { distinctRows, type Plan, type Planner, sameValues } from './plan';
import { eachInSlices } from './slices';
import type { Step } from './steps';
import { storedItems, storedLocations } from './stored';

type Labelled = Item | Location;

interface Edit<Entry extends Labelled> {
  row: number;
  before: Entry | undefined;
  after: Entry;
}

/** A spreadsheet drops the leading zeros of what it takes for a number; that is no reason to change a barcode. */
function barcodeAfter(stored: string | undefined, given: string | null | undefined): string | undefined {
  return !given || (/^\d+$/.test(given) && given === stored?.replace(/^0+/, '')) ? stored : given;
}

function ownerWords(record: Labelled): string {
  return 'sku' in record ? `item ${record.sku}` : `bin ${record.code}`;
}

/** Barcodes must be unique once the whole file is in, so rows may swap theirs. Gives the records that hand one over. */
async function checkBarcodes<Entry extends Labelled>(
  edits: readonly Edit<Entry>[],
  neighbours: readonly Map<string, Labelled>[],
  errors: Findings,
): Promise<Entry[]> {
  const relabelled = edits.filter(({ before, after }) => before?.barcode !== after.barcode);
  const released = new Set(relabelled.map(({ before }) => before));
  const owners = new Map<string, Labelled>();
  for (const records of neighbours) {
    await eachInSlices(records.values(), (record) => {
      if (!released.has(record as Entry)) owners.set(labelKey(record.barcode), record);
    });
  }
  const claims = new Map<string, number>();
  await eachInSlices(relabelled, ({ row, after: { barcode } }) => {
    const key = labelKey(barcode);
    const [owner, claim] = [owners.get(key), claims.get(key)];
    if (owner) errors.add(row, 'barcode', `The barcode ${quoted(barcode)} already belongs to ${ownerWords(owner)}.`);
    else if (claim) errors.add(row, 'barcode', `${quoted(barcode)} scans the same as the barcode of row ${claim}.`);
    else claims.set(key, row);
  });
  return relabelled.flatMap(({ before }) => (before && claims.has(labelKey(before.barcode)) ? before : []));
}

async function planEdits<Entry extends Labelled>(
  edits: readonly Edit<Entry>[],
  neighbours: readonly Map<string, Labelled>[],
  errors: Findings,
  stepOf: (records: Entry[]) => Step,
): Promise<Plan> {
  const changes = edits.filter(({ before, after }) => !before || !sameValues(before, after));
  const givers = await checkBarcodes(changes, neighbours, errors);
  const updated = changes.filter(({ before }) => before).length;
  return {
    created: changes.length - updated,
    updated,
    // The databases check uniqueness row by row, so a barcode is given up before it is taken.
    preparation: stepOf(
      givers.map((record) => ({ ...record, barcode: `\u0001${Buffer.from(record.id).toString('hex')}` })),
    ),
    work: stepOf(changes.map(({ after }) => after)),
  };
}

export const planItems: Planner<'items'> = async (rows, { db, errors }) => {
  const stored = await storedItems(db);
  const edits: Edit<Item>[] = [];
  await eachInSlices(await distinctRows(rows, 'sku', errors), ([key, { row, sku, ...given }]) => {
    const before = stored.get(key);
    const name = given.name ?? before?.name;
    if (name === undefined) return errors.add(row, 'name', `${quoted(sku)} is a new item, so it needs a name.`);
    const barcode = barcodeAfter(before?.barcode, given.barcode) ?? sku;
    const unit = given.unit ?? before?.unit ?? DEFAULT_UNIT;
    edits.push({ row, before, after: { id: before?.id ?? newId(), sku: before?.sku ?? sku, name, barcode, unit } });
  });
  const neighbours: Map<string, Labelled>[] = [stored];
  for (const { id } of await db.selectFrom('sites').select('id').where('archived', '=', 0).execute()) {
    neighbours.push(await storedLocations(db, id));
  }
  return planEdits(edits, neighbours, errors, (items) => ({ kind: 'items', rows: items }));
};

export const planLocations: Planner<'locations'> = async (rows, { db, siteId, errors }) => {
  const stored = await storedLocations(db, siteId);
  const edits: Edit<Location>[] = [];
  const unplaced: { bin: Location; order: string }[] = [];
  let pathEnd = 0;
  for (const { pathOrder } of [...stored.values(), ...rows]) pathEnd = Math.max(pathEnd, pathOrder ?? 0);

  await eachInSlices(await distinctRows(rows, 'code', errors), ([key, { row, code, ...given }]) => {
    const before = stored.get(key);
    const after = {
      id: before?.id ?? newId(),
      siteId,
      code: before?.code ?? code,
      barcode: barcodeAfter(before?.barcode, given.barcode) ?? code,
      pathOrder: given.pathOrder ?? before?.pathOrder ?? pathEnd,
      capacity: (given.capacity === undefined ? before?.capacity : given.capacity) ?? null,
      blocked: (given.blocked === undefined ? before?.blocked : given.blocked) ?? false,
    };
    if (!before && typeof given.pathOrder !== 'number')
      unplaced.push({ bin: after, order: `${naturalKey(key)} ${key}` });
    edits.push({ row, before, after });
  });
  unplaced.sort((a, b) => (a.order < b.order ? -1 : 1));
  for (const { bin } of unplaced)
    bin.pathOrder = Math.min(++pathEnd, locationSchema.shape.pathOrder.maxValue ?? pathEnd);

  return planEdits(edits, [stored, await storedItems(db)], errors, (bins) => ({
    kind: 'locations',
    siteId,
    rows: bins,
  }));
};
