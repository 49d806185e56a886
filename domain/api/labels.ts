import * as z from 'zod';
import { idField, textField } from '../fields';
import { bySite, endpoint, searchField } from './endpoint';

export const MAX_LABELS = 2000;

export const paperSchema = z.enum(['a4', 'letter', 'single']);
export type Paper = z.infer<typeof paperSchema>;

/** In millimetres. The labels fill the page inside its margins. */
export interface PaperLayout {
  name: string;
  width: number;
  height: number;
  margin: number;
  columns: number;
  rows: number;
}

export const PAPERS: Record<Paper, PaperLayout> = {
  a4: { name: 'A4', width: 210, height: 297, margin: 8, columns: 2, rows: 6 },
  letter: { name: 'Letter', width: 215.9, height: 279.4, margin: 8, columns: 2, rows: 5 },
  single: { name: '100 × 50 mm', width: 100, height: 50, margin: 0, columns: 1, rows: 1 },
};

export const labelQuerySchema = bySite.extend({
  kind: z.enum(['locations', 'items']).default('locations'),
  paper: paperSchema.default('a4'),
  locationId: idField.optional().describe('One bin, in place of a range'),
  from: textField(0, 40).optional().describe('The first bin code, or how it starts'),
  to: textField(0, 40).optional().describe('The last bin code, or how it starts'),
  search: searchField.describe('Narrows the items'),
});
export type LabelQuery = z.infer<typeof labelQuerySchema>;

export const labelsApi = {
  sheet: endpoint({
    method: 'GET',
    path: '/api/labels',
    summary: `A page of up to ${MAX_LABELS} bin or item labels, ready to print`,
    access: 'member',
    query: labelQuerySchema,
    download: 'text/html; charset=utf-8',
  }),
};
