import * as z from 'zod';
import {
  itemInputSchema,
  itemSchema,
  locationInputSchema,
  locationSchema,
  siteInputSchema,
  siteSchema,
} from '../catalog';
import { idField } from '../fields';
import { byId, bySite, endpoint, page, pageQuery, searchField } from './endpoint';

const stocked = { units: z.number().describe('Units on hand') };
const search = pageQuery.extend({ search: searchField });
const admin = { access: 'admin' } as const;
const adminById = { ...admin, params: byId } as const;

export const catalogApi = {
  sites: endpoint({
    method: 'GET',
    path: '/api/sites',
    summary: 'Your sites',
    access: 'member',
    response: z.object({ sites: z.array(siteSchema.extend({ ...stocked, locationCount: z.number() })) }),
  }),
  createSite: endpoint({
    ...admin,
    method: 'POST',
    path: '/api/sites',
    summary: 'Add a site',
    body: siteInputSchema,
    response: siteSchema,
  }),
  updateSite: endpoint({
    ...adminById,
    method: 'PATCH',
    path: '/api/sites/:id',
    summary: 'Change a site',
    body: siteInputSchema.partial(),
    response: siteSchema,
  }),
  deleteSite: endpoint({
    ...adminById,
    method: 'DELETE',
    path: '/api/sites/:id',
    summary: 'Delete a site with no stock and no live task',
  }),

  locations: endpoint({
    method: 'GET',
    path: '/api/locations',
    summary: "A site's bins in path order",
    access: 'member',
    query: search.extend(bySite.shape),
    response: page.extend({ locations: z.array(locationSchema.extend(stocked)) }),
  }),
  createLocation: endpoint({
    ...admin,
    method: 'POST',
    path: '/api/locations',
    summary: 'Add a bin',
    body: locationInputSchema,
    response: locationSchema,
  }),
  updateLocation: endpoint({
    ...adminById,
    method: 'PATCH',
    path: '/api/locations/:id',
    summary: 'Change a bin',
    body: locationInputSchema.partial(),
    response: locationSchema,
  }),
  deleteLocation: endpoint({
    ...adminById,
    method: 'DELETE',
    path: '/api/locations/:id',
    summary: 'Delete a bin with no stock and no open line',
  }),

  items: endpoint({
    method: 'GET',
    path: '/api/items',
    summary: 'Items by SKU, with their stock at one site or all of yours',
    access: 'member',
    query: search.extend({ siteId: idField.optional() }),
    response: page.extend({ items: z.array(itemSchema.extend(stocked)) }),
  }),
  createItem: endpoint({
    ...admin,
    method: 'POST',
    path: '/api/items',
    summary: 'Add an item',
    body: itemInputSchema,
    response: itemSchema,
  }),
  updateItem: endpoint({
    ...adminById,
    method: 'PATCH',
    path: '/api/items/:id',
    summary: 'Change an item',
    body: itemInputSchema.partial(),
    response: itemSchema,
  }),
  deleteItem: endpoint({
    ...adminById,
    method: 'DELETE',
    path: '/api/items/:id',
    summary: 'Delete an item with no stock and no open line',
  }),

  scan: endpoint({
    method: 'POST',
    path: '/api/scans',
    summary: 'Read a code as the scanner gave it',
    access: 'member',
    body: bySite.extend({ code: z.string().max(4096) }),
    response: z.object({
      kind: z.enum(['item', 'location', 'unknown']),
      id: idField.optional(),
      name: z.string().optional().describe("An item's name, or a bin's code"),
      qty: z.number().optional(),
    }),
  }),
};
