import * as z from 'zod';
import { idField } from '../fields';
import { findingSchema, MOST_FINDINGS } from '../imports/findings';
import { exportKindSchema, importKindSchema, MAX_IMPORT_BYTES } from '../imports/kinds';
import { endpoint } from './endpoint';

const CSV = 'text/csv; charset=utf-8';
const byImportKind = z.object({ kind: importKindSchema });
const forSite = z.object({ siteId: idField.optional().describe('Needed for all but items and addresses') });

export const importSummarySchema = z.object({
  kind: importKindSchema,
  preview: z.boolean(),
  rows: z.number().describe('The sum of the four figures that follow'),
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  skipped: z.number().describe('Stock rows that differ from a bin and item that already have history'),
  skippedRows: z.array(findingSchema).describe(`The first ${MOST_FINDINGS}`),
  sheet: z.string().nullable().describe('The sheet of a workbook that was read'),
  columns: z.array(z.string()).describe('The columns that were found'),
  ignoredColumns: z.array(z.string()),
  sample: z.array(z.array(z.string())).describe('The first rows as they were read, in the order of `columns`'),
});
export type ImportSummary = z.infer<typeof importSummarySchema>;

export const setupSchema = z.object({
  site: z.boolean(),
  items: z.boolean(),
  locations: z.boolean(),
  stock: z.boolean(),
  labels: z.boolean().describe('A page of bin labels has been made'),
  workers: z.boolean().describe('Someone other than an admin is approved for a site'),
  task: z.boolean(),
});
export type Setup = z.infer<typeof setupSchema>;

export const filesApi = {
  import: endpoint({
    method: 'POST',
    path: '/api/imports/:kind',
    summary: 'Import a CSV or xlsx file, all of it or nothing; a 422 lists `errors` by row and column',
    access: 'admin',
    params: byImportKind,
    query: forSite.extend({
      preview: z.stringbool().optional().describe('`true` checks the file and changes nothing'),
    }),
    upload: { maxBytes: MAX_IMPORT_BYTES },
    response: importSummarySchema,
  }),
  template: endpoint({
    method: 'GET',
    path: '/api/templates/:kind',
    summary: 'An empty file to fill in and import',
    access: 'admin',
    params: byImportKind,
    download: CSV,
  }),
  export: endpoint({
    method: 'GET',
    path: '/api/exports/:kind',
    summary: "The items, or a site's locations, stock or movements",
    access: 'supervisor',
    params: z.object({ kind: exportKindSchema }),
    query: forSite,
    download: CSV,
  }),
  setup: endpoint({
    method: 'GET',
    path: '/api/setup',
    summary: 'What a new server has so far',
    access: 'admin',
    response: setupSchema,
  }),
};
