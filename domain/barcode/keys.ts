import { asGtin14, expandUpcE } from './gtin';

/** The form in which bin codes and SKUs are compared. */
export function nameKey(name: string): string {
  return name.trim().toUpperCase();
}

/** The form in which barcodes are compared, and must be unique. */
export function barcodeKey(barcode: string): string {
  const key = nameKey(barcode);
  return asGtin14(key) ?? expandUpcE(key) ?? key;
}
