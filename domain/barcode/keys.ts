import { asGtin14, expandUpcE, SHORTEST_STRIPPED_GTIN } from './gtin';

/** The form in which bin codes and SKUs are compared. */
export function nameKey(name: string): string {
  return name.trim().toUpperCase();
}

/** The form in which barcodes are compared, and must be unique. */
export function barcodeKey(barcode: string): string {
  const key = nameKey(barcode);
  return asGtin14(key) ?? expandUpcE(key) ?? key;
}

/** Like `barcodeKey`, but a GTIN whose leading zeros a spreadsheet dropped is the same as the whole one. */
export function labelKey(barcode: string): string {
  const key = barcodeKey(barcode);
  return (key.length >= SHORTEST_STRIPPED_GTIN && asGtin14(key.padStart(14, '0'))) || key;
}

/** Sorts as text in natural order: A-2 before A-10. Far quicker over a whole site than a collator. */
export function naturalKey(name: string): string {
  return nameKey(name).replace(/0*(\d+)/g, (_, digits: string) => String(digits.length).padStart(3, '0') + digits);
}
