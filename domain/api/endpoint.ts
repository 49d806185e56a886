import * as z from 'zod';
import { idField, textField } from '../fields';
import { findingSchema } from '../imports/findings';

/**
 * `courier` is a signed-in person even if deactivated: their phone may still hand in what it holds.
 * Routes check the site themselves.
 */
export type Access = 'anyone' | 'courier' | 'member' | 'supervisor' | 'admin';

/** One call of the API. The server checks and documents it from this, and the app's client is typed by it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body is a file's bytes, of any content type. */
  upload?: { maxBytes: number };
  /** Without this or `download`, the answer is 204. */
  response?: z.ZodType;
  /** The content type of an answer that is a file. */
  download?: string;
}

export function endpoint<const Spec extends Endpoint>(spec: Spec): Spec {
  return spec;
}

export type Answer<Spec extends Endpoint> = Spec extends { response: z.ZodType } ? z.output<Spec['response']> : void;

export const byId = z.object({ id: idField });
export const bySite = z.object({ siteId: idField });
export const searchField = textField(0, 200).optional();

export const pageQuery = z.object({
  cursor: textField(1, 100).optional().describe('`nextCursor` of the page before'),
});
export const page = z.object({ nextCursor: z.string().nullable() });

export const problemSchema = z.object({
  status: z.number(),
  title: z.string(),
  code: z.string(),
  detail: z.string(),
  errors: z.array(findingSchema).optional().describe('The first faults of a refused file'),
  errorCount: z.number().optional(),
});
export type Problem = z.infer<typeof problemSchema>;
