// `toLocaleString` would set up a formatter at each call, which a scan cannot afford.
const NUMBERS = new Intl.NumberFormat('en-US');

export function figure(count: number): string {
  return NUMBERS.format(count);
}

// Made at first use, so that the app opens without it.
let collator: Intl.Collator | undefined;

/** As people count, A-2 comes before A-10. Neither database sorts that way. */
export function compareNames(a: string, b: string): number {
  collator ??= new Intl.Collator('en', { numeric: true });
  return collator.compare(a, b);
}

export function plural(count: number, noun: string): string {
  return `${figure(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function goods(qty: number, itemName: string): string {
  return `${figure(qty)} × ${itemName}`;
}

export function route(fromCode: string | null | undefined, toCode: string | null | undefined): string {
  if (fromCode && toCode) return `${fromCode} → ${toCode}`;
  if (fromCode) return `From ${fromCode}`;
  return toCode ? `To ${toCode}` : '';
}

export function distanceWords(metres: number): string {
  if (metres < 950) return `${Math.round(metres / 10) * 10} m`;
  const km = metres / 1000;
  return `${km < 100 ? km.toFixed(1) : figure(Math.round(km))} km`;
}

export const SHORT_REASONS = ['Not on the shelf', 'Damaged', 'Cannot reach it'] as const;
export const BIN_FULL_REASON = 'Bin is full';
