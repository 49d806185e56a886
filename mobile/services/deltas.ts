import type { Delta } from '@fieldops/domain/api/sync';

export function rowsIn(deltas: readonly Delta[]): number {
  let rows = 0;
  for (const { items, removedItemIds, sites } of deltas) {
    rows += items.length + removedItemIds.length;
    for (const site of sites)
      rows += site.locations.length + site.removedLocationIds.length + site.levels.length + site.claims.length;
  }
  return rows;
}

/** Up to `size` rows of each list. A delta names a row once, so its parts can be applied one after another. */
function partOf({ items, removedItemIds, sites }: Delta, start: number, size: number): Delta {
  const cut = <Row>(rows: Row[]): Row[] => rows.slice(start, start + size);
  return {
    items: cut(items),
    removedItemIds: cut(removedItemIds),
    sites: sites.map(({ siteId, locations, removedLocationIds, levels, claims }) => ({
      siteId,
      locations: cut(locations),
      removedLocationIds: cut(removedLocationIds),
      levels: cut(levels),
      claims: cut(claims),
    })),
  };
}

/** The same rows in the same order, in groups of about `size`. */
export function* slicesOf(deltas: readonly Delta[], size: number): Generator<Delta[]> {
  let group: Delta[] = [];
  for (const delta of deltas) {
    for (let start = 0, left = rowsIn([delta]); start === 0 || left > 0; start += size) {
      const part = partOf(delta, start, size);
      left -= rowsIn([part]);
      group.push(part);
      if (rowsIn(group) < size) continue;
      yield group;
      group = [];
    }
  }
  yield group;
}
