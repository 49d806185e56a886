import * as z from 'zod';
import { idField, timeField } from '../fields';
import { caseSchema, settlementInputSchema } from '../stock/cases';
import { countEntrySchema, movementSchema } from '../stock/ledger';
import { byId, bySite, endpoint, page, pageQuery, searchField } from './endpoint';

/** Give a site, a bin or an item; with none, the list covers all of your sites. */
const scope = pageQuery.extend({
  siteId: idField.optional(),
  locationId: idField.optional(),
  itemId: idField.optional(),
});

export const levelSchema = z.object({
  locationId: idField,
  locationCode: z.string(),
  itemId: idField,
  sku: z.string(),
  itemName: z.string(),
  qty: z.number(),
  updatedAt: z.string(),
});
export type Level = z.infer<typeof levelSchema>;

export const stockApi = {
  levels: endpoint({
    method: 'GET',
    path: '/api/stock',
    summary: 'What is on hand, in path order. One bin comes whole; other lists are paged',
    access: 'member',
    query: scope.extend({ search: searchField }),
    response: page.extend({ levels: z.array(levelSchema) }),
  }),
  movements: endpoint({
    method: 'GET',
    path: '/api/movements',
    summary: 'The ledger, newest first',
    access: 'member',
    query: scope.extend({ actorId: idField.optional(), since: timeField.optional(), before: timeField.optional() }),
    response: page.extend({ movements: z.array(movementSchema) }),
  }),
  attention: endpoint({
    method: 'GET',
    path: '/api/attention',
    summary: 'The oldest unsettled refusals, shortfalls and count variances',
    access: 'supervisor',
    query: bySite,
    response: z.object({ cases: z.array(caseSchema), counts: z.array(countEntrySchema) }),
  }),
  refusals: endpoint({
    method: 'GET',
    path: '/api/refusals',
    summary: 'Refused changes that are not yet settled, oldest first',
    access: 'supervisor',
    query: pageQuery.extend(bySite.shape),
    response: page.extend({ refusals: z.array(caseSchema.extend({ change: z.unknown() })) }),
  }),
  settle: endpoint({
    method: 'POST',
    path: '/api/attention/:id/settle',
    summary: 'Settle a refusal or a shortfall',
    access: 'supervisor',
    params: byId,
    body: settlementInputSchema,
    response: caseSchema,
  }),
  approveCount: endpoint({
    method: 'POST',
    path: '/api/counts/:id/approve',
    summary: 'Approve a variance',
    access: 'supervisor',
    params: byId,
    response: countEntrySchema,
  }),
  recount: endpoint({
    method: 'POST',
    path: '/api/counts/:id/recount',
    summary: 'Set a count aside and raise a new one',
    access: 'supervisor',
    params: byId,
    response: countEntrySchema,
  }),
};
