import type { Item, Location } from '../catalog';
import { readGs1 } from './gs1';
import { asGtin14, compressToUpcE, expandUpcE, SHORTEST_STRIPPED_GTIN } from './gtin';
import { barcodeKey, nameKey } from './keys';

export type Scan =
  | { kind: 'item'; item: Item; qty?: number }
  | { kind: 'location'; location: Location }
  | { kind: 'unknown'; code: string };

export interface CatalogIndex {
  itemByBarcode(key: string): Item | undefined;
  itemBySku(key: string): Item | undefined;
  locationByBarcode(key: string): Location | undefined;
  locationByCode(key: string): Location | undefined;
}

interface Lookup {
  index: keyof CatalogIndex;
  key: string;
  qty?: number;
}

function asWritten(code: string): Lookup[] {
  return [
    { index: 'locationByBarcode', key: barcodeKey(code) },
    { index: 'itemByBarcode', key: barcodeKey(code) },
    { index: 'locationByCode', key: nameKey(code) },
    { index: 'itemBySku', key: nameKey(code) },
  ];
}

/** A GTIN may be stored in its UPC-E form, or without the leading zeros that a spreadsheet dropped. */
function asTradeItem(gtin: string | undefined, qty?: number): Lookup[] {
  if (!gtin) return [];
  const forms = [gtin, compressToUpcE(gtin) ?? gtin];
  const stripped = forms.map((form) => form.replace(/^0+/, '')).filter((form) => form.length >= SHORTEST_STRIPPED_GTIN);
  return [...forms, ...stripped].map((form) => ({ index: 'itemByBarcode', key: barcodeKey(form), qty }));
}

/** Without a scanner's symbology prefix, or the stars of Code 39. */
export function payloadOf(raw: string): string {
  return raw
    .trim()
    .replace(/^\][A-Za-z][0-9A-Za-z]/, '')
    .replace(/^\*(.+)\*$/, '$1');
}

/** What a code could mean, surest first: an exact match in the catalog wins over any interpretation. */
export function lookupsFor(raw: string): Lookup[] {
  const code = raw.trim();
  const payload = payloadOf(code);
  return [
    ...asWritten(code),
    ...(payload === code ? [] : asWritten(payload)),
    ...asTradeItem(asGtin14(payload)),
    ...asTradeItem(code.startsWith(']E4') ? undefined : expandUpcE(payload)),
    ...readGs1(payload).flatMap(({ gtin, qty }) => asTradeItem(gtin, qty)),
  ];
}

export function readBarcode(raw: string, catalog: CatalogIndex): Scan {
  for (const { index, key, qty } of lookupsFor(raw)) {
    const found = catalog[index](key);
    if (!found) continue;
    if ('code' in found) return { kind: 'location', location: found };
    return qty === undefined ? { kind: 'item', item: found } : { kind: 'item', item: found, qty };
  }
  return { kind: 'unknown', code: raw.trim() };
}

/** For labels that are in no catalog, such as a package's. */
export function isSameBarcode(raw: string, expected: string): boolean {
  const wanted = barcodeKey(expected);
  return lookupsFor(raw).some(({ key }) => key === wanted);
}
