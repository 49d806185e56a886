import * as z from 'zod';
import { addressSchema } from '../catalog';
import { idField, latField, lngField } from '../fields';
import { MAX_PHOTO_BYTES } from '../limits';
import { byId, bySite, endpoint, searchField } from './endpoint';

export const driverSchema = z.object({
  userId: idField,
  displayName: z.string(),
  taskId: idField,
  destAddress: z.string(),
  ping: z.object({ lat: z.number(), lng: z.number(), at: z.string() }).nullable(),
});
export type Driver = z.infer<typeof driverSchema>;

const point = z.object({ lat: latField, lng: lngField });

export const deliveryApi = {
  uploadPhoto: endpoint({
    method: 'PUT',
    path: '/api/photos/:id',
    summary: 'Upload a JPEG for a delivery; safe to repeat',
    access: 'courier',
    params: byId,
    query: z.object({ taskId: idField }),
    upload: { maxBytes: MAX_PHOTO_BYTES },
  }),
  photo: endpoint({
    method: 'GET',
    path: '/api/photos/:id',
    summary: 'A proof photo',
    access: 'supervisor',
    params: byId,
    download: 'image/jpeg',
  }),
  route: endpoint({
    method: 'POST',
    path: '/api/tasks/:id/route',
    summary: 'Straight-line distance and estimated time, from a point or else from the site',
    access: 'member',
    params: byId,
    body: z.object({ from: point.optional() }),
    response: z.object({ metres: z.number(), minutes: z.number() }),
  }),
  ping: endpoint({
    method: 'POST',
    path: '/api/pings',
    summary: 'Report your place; kept only while a delivery of yours is in progress',
    access: 'member',
    body: point,
  }),
  drivers: endpoint({
    method: 'GET',
    path: '/api/drivers',
    summary: 'Workers on delivery, and where they last were',
    access: 'supervisor',
    query: bySite,
    response: z.object({ drivers: z.array(driverSchema) }),
  }),
  addresses: endpoint({
    method: 'GET',
    path: '/api/addresses',
    summary: 'Search imported addresses, your sites and their past deliveries',
    access: 'supervisor',
    query: z.object({ search: searchField }),
    response: z.object({ addresses: z.array(addressSchema) }),
  }),
};
