import type { Delta } from '@fieldops/domain/api/sync';
import { catalogIndex, type Directory, itemDirectory, locationDirectory } from '@fieldops/domain/barcode/catalog-index';
import type { Location } from '@fieldops/domain/catalog';
import { byPath, type Claim, type Floor } from '@fieldops/domain/stock/floor';
import { levelChanges, totalUnits, type Transfer } from '@fieldops/domain/stock/transfers';

type Levels = Map<string, Map<string, number>>;

interface SiteRecords {
  bins: Directory<Location>;
  levels: Levels;
  claims: Map<string, Claim>;
  path?: Location[];
}

/** A site as the server last told it, which waiting changes can be laid on without touching it. */
export interface Overlay extends Floor {
  add(transfers: readonly Transfer[]): void;
}

/** The phone's own copy of the catalog and of its sites' stock, so that no scan waits for the network. */
export class SiteCopy {
  private readonly items = itemDirectory();
  private readonly sites = new Map<string, SiteRecords>();

  apply(delta: Delta): void {
    for (const id of delta.removedItemIds) this.items.remove(id);
    for (const item of delta.items) this.items.put(item);
    for (const { siteId, locations, removedLocationIds, levels, claims } of delta.sites) {
      const site: SiteRecords = this.sites.get(siteId) ?? {
        bins: locationDirectory(),
        levels: new Map(),
        claims: new Map(),
      };
      this.sites.set(siteId, site);
      for (const id of removedLocationIds) site.bins.remove(id);
      for (const bin of locations) site.bins.put(bin);
      if (locations.length + removedLocationIds.length > 0) site.path = undefined;
      for (const [binId, itemId, qty] of levels)
        site.levels.set(binId, (site.levels.get(binId) ?? new Map()).set(itemId, qty));
      for (const claim of claims) {
        if (claim.qty > 0) site.claims.set(claim.lineId, claim);
        else site.claims.delete(claim.lineId);
      }
    }
  }

  /** The one delta that would build this copy from nothing. */
  whole(): Delta {
    const sites = [...this.sites].map(([siteId, { bins, levels, claims }]) => ({
      siteId,
      locations: [...bins.byId.values()],
      removedLocationIds: [],
      levels: [...levels].flatMap(([binId, held]) =>
        [...held].filter(([, qty]) => qty > 0).map(([itemId, qty]): [string, string, number] => [binId, itemId, qty]),
      ),
      claims: [...claims.values()],
    }));
    return { items: [...this.items.byId.values()], removedItemIds: [], sites };
  }

  /** `stillClaimed` gives a claim's quantity after the waiting changes. */
  overlay(siteId: string, stillClaimed: (claim: Claim) => number): Overlay | undefined {
    const site = this.sites.get(siteId);
    if (!site) return undefined;
    const changed: Levels = new Map();
    const heldIn = (binId: string): Map<string, number> | undefined => changed.get(binId) ?? site.levels.get(binId);
    const floor: Overlay = {
      siteId,
      index: catalogIndex(this.items, site.bins),
      item: (id) => this.items.byId.get(id),
      location: (id) => site.bins.byId.get(id),
      locations: () => (site.path ??= [...site.bins.byId.values()].sort(byPath)),
      onHand: (binId, itemId) => heldIn(binId)?.get(itemId) ?? 0,
      contents: (binId) =>
        [...(heldIn(binId) ?? [])].filter(([, qty]) => qty > 0).map(([itemId, qty]) => ({ itemId, qty })),
      unitsIn: (binId) => totalUnits(floor.contents(binId)),
      whereabouts: (itemId) =>
        floor
          .locations()
          .filter(({ id }) => floor.onHand(id, itemId) > 0)
          .map((location) => ({ location, qty: floor.onHand(location.id, itemId) })),
      claimsOn: (binId, itemId) =>
        [...site.claims.values()]
          .filter((claim) => claim.locationId === binId && claim.itemId === itemId)
          .map((claim) => ({ ...claim, qty: stillClaimed(claim) }))
          .filter(({ qty }) => qty > 0),
      add(transfers) {
        for (const { locationId, itemId, delta } of levelChanges(transfers)) {
          const held = changed.get(locationId) ?? new Map(site.levels.get(locationId));
          changed.set(locationId, held.set(itemId, (held.get(itemId) ?? 0) + delta));
        }
      },
    };
    return floor;
  }
}
