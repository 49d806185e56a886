import * as z from 'zod';
import { codeField, idField, latField, lngField, textField, wholeNumberField } from './fields';

export const siteInputSchema = z.object({
  name: textField(1, 80),
  kind: z.enum(['warehouse', 'hub']),
  lat: latField,
  lng: lngField,
  addressText: textField(0, 200),
});
export const siteSchema = siteInputSchema.extend({ id: idField });
export type Site = z.infer<typeof siteSchema>;

export const locationSchema = z.object({
  id: idField,
  siteId: idField,
  code: textField(1, 40),
  barcode: codeField,
  pathOrder: wholeNumberField(0, 1_000_000_000),
  capacity: wholeNumberField(0, 1_000_000_000).nullable().describe('In units; null for no limit'),
  blocked: z.boolean(),
});
export type Location = z.infer<typeof locationSchema>;

/** The barcode defaults to the code, and the path order to the end of the path. */
export const locationInputSchema = locationSchema
  .omit({ id: true })
  .partial({ barcode: true, pathOrder: true, capacity: true, blocked: true });

export const itemSchema = z.object({
  id: idField,
  sku: textField(1, 60),
  name: textField(1, 200),
  barcode: codeField,
  unit: textField(1, 20),
});
export type Item = z.infer<typeof itemSchema>;

export const DEFAULT_UNIT = 'each';

/** The barcode defaults to the SKU. */
export const itemInputSchema = itemSchema.omit({ id: true }).partial({ barcode: true, unit: true });

export const addressSchema = z.object({ address: textField(1, 200), lat: latField, lng: lngField });
export type Address = z.infer<typeof addressSchema>;
