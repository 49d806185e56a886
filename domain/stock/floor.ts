import * as z from 'zod';
import type { CatalogIndex } from '../barcode/reader';
import type { Location } from '../catalog';
import { idField } from '../fields';
import { taskTypeSchema } from '../tasks/task';
import { roomIn, type StockView, totalUnits } from './transfers';

/** What a live pick or move line still needs from a bin. */
export const claimSchema = z.object({
  lineId: idField,
  taskId: idField,
  taskType: taskTypeSchema,
  taskNumber: z.number(),
  locationId: idField,
  itemId: idField,
  qty: z.number(),
});
export type Claim = z.infer<typeof claimSchema>;

/** A whole site, as a phone holds it. */
export interface Floor extends StockView {
  readonly index: CatalogIndex;
  /** In path order. */
  locations(): readonly Location[];
  contents(locationId: string): { itemId: string; qty: number }[];
  /** In path order. */
  whereabouts(itemId: string): { location: Location; qty: number }[];
  claimsOn(locationId: string, itemId: string): Claim[];
}

export function byPath(a: Location, b: Location): number {
  return a.pathOrder - b.pathOrder || (a.code < b.code ? -1 : 1);
}

/** The claims that could no longer all be met if this many units left the bin. */
export function claimsAtRisk(floor: Floor, locationId: string, itemId: string, qty: number): Claim[] {
  const claims = floor.claimsOn(locationId, itemId);
  return floor.onHand(locationId, itemId) - qty < totalUnits(claims) ? claims : [];
}

const SUGGESTIONS = 3;

/** Bins that already hold the item, then the nearest with room. */
export function suggestBins(
  floor: Floor,
  load: { itemId: string; units: number; nearId: string | null; exceptIds: readonly (string | null)[] },
): Location[] {
  const holders = floor.whereabouts(load.itemId).map(({ location }) => location);
  const near = ((load.nearId && floor.location(load.nearId)) || holders[0])?.pathOrder ?? 0;
  const gap = (bin: Location | undefined): number => (bin ? Math.abs(bin.pathOrder - near) : Infinity);
  const chosen: Location[] = [];
  const offer = (bin: Location | undefined): void => {
    if (!bin || bin.blocked || chosen.includes(bin) || load.exceptIds.includes(bin.id)) return;
    if (chosen.length < SUGGESTIONS && roomIn(floor, bin) >= load.units) chosen.push(bin);
  };
  holders.sort((a, b) => gap(a) - gap(b)).forEach(offer);

  const path = floor.locations();
  const start = path.findIndex((bin) => bin.pathOrder >= near);
  let ahead = start < 0 ? path.length : start;
  let behind = ahead - 1;
  while (chosen.length < SUGGESTIONS && (behind >= 0 || ahead < path.length)) {
    offer(gap(path[ahead]) <= gap(path[behind]) ? path[ahead++] : path[behind--]);
  }
  return chosen;
}
