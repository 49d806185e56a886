import * as z from 'zod';

export const MAX_IMPORT_ROWS = 200_000;
export const MAX_IMPORT_MB = 20;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MB * 1024 * 1024;

export const importKindSchema = z.enum(['items', 'locations', 'stock', 'addresses']);
export type ImportKind = z.infer<typeof importKindSchema>;

export const exportKindSchema = z.enum(['items', 'locations', 'stock', 'movements']);
export type ExportKind = z.infer<typeof exportKindSchema>;

export const KIND_WORDS: Record<ImportKind | ExportKind, string> = {
  items: 'Items',
  locations: 'Locations',
  stock: 'Stock',
  addresses: 'Addresses',
  movements: 'Movements',
};

export function needsSite(kind: ImportKind | ExportKind): boolean {
  return kind !== 'items' && kind !== 'addresses';
}

export interface Column {
  name: string;
  /** The header must have it, and no row may leave it blank. */
  required?: true;
  /** Other headings that mean it, the surest first. */
  aliases: readonly string[];
  help: string;
}

export const COLUMNS: Record<ImportKind, readonly Column[]> = {
  items: [
    { name: 'sku', required: true, aliases: ['item sku', 'item code', 'item number'], help: 'Identifies the item' },
    { name: 'name', aliases: ['item name', 'product name', 'description'], help: 'Needed for a new item' },
    { name: 'barcode', aliases: ['gtin', 'ean', 'upc'], help: 'The SKU if blank' },
    { name: 'unit', aliases: ['uom', 'unit of measure'], help: '"each" if blank' },
  ],
  locations: [
    { name: 'code', required: true, aliases: ['location code', 'bin code', 'location', 'bin'], help: 'Names the bin' },
    { name: 'barcode', aliases: [], help: 'The code if blank' },
    { name: 'pathOrder', aliases: [], help: 'Walking order; by code if blank' },
    { name: 'capacity', aliases: [], help: 'In units; no limit if blank' },
    { name: 'blocked', aliases: [], help: 'yes or no' },
  ],
  stock: [
    { name: 'location', required: true, aliases: ['location code', 'bin code', 'bin'], help: "A bin's code" },
    { name: 'sku', required: true, aliases: ['item sku', 'item code', 'item number'], help: "An item's SKU" },
    { name: 'qty', required: true, aliases: ['quantity', 'on hand'], help: 'Whole units on hand' },
  ],
  addresses: [
    { name: 'address', required: true, aliases: [], help: 'As a driver should read it' },
    { name: 'lat', required: true, aliases: ['latitude'], help: 'Decimal degrees' },
    { name: 'lng', required: true, aliases: ['longitude', 'lon', 'long'], help: 'Decimal degrees' },
  ],
};

export function columnNames(kind: ImportKind): string[] {
  return COLUMNS[kind].map(({ name }) => name);
}
