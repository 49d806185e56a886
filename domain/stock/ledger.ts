import * as z from 'zod';
import { idField } from '../fields';
import { placeFlagSchema } from '../geo';

export const movementKindSchema = z.enum(['move', 'putaway', 'pick', 'undo', 'count', 'offset', 'opening']);
export type MovementKind = z.infer<typeof movementKindSchema>;

export const MOVEMENT_WORDS: Record<MovementKind, string> = {
  move: 'Move',
  putaway: 'Putaway',
  pick: 'Pick',
  undo: 'Undo',
  count: 'Count',
  offset: 'Already counted',
  opening: 'Opening stock',
};

export function isUndoable(kind: MovementKind): boolean {
  return kind === 'move' || kind === 'putaway' || kind === 'pick';
}

export const movementSchema = z.object({
  id: z.string(),
  siteId: idField,
  kind: movementKindSchema,
  changeId: z.string().nullable(),
  itemId: idField,
  sku: z.string(),
  itemName: z.string(),
  fromLocationId: idField.nullable(),
  fromCode: z.string().nullable(),
  toLocationId: idField.nullable(),
  toCode: z.string().nullable(),
  qty: z.number(),
  actorId: idField,
  actorName: z.string(),
  taskId: idField.nullable(),
  typed: z.boolean().describe('A code was entered by hand'),
  flag: placeFlagSchema.nullable(),
  note: z.string().nullable(),
  undone: z.boolean(),
  at: z.string().describe("When it happened, by the server's clock"),
  arrivedAt: z.string(),
});
export type Movement = z.infer<typeof movementSchema>;

export const countEntrySchema = z.object({
  id: idField,
  taskId: idField,
  locationId: idField,
  locationCode: z.string(),
  itemId: idField,
  itemName: z.string(),
  countedQty: z.number(),
  systemQty: z.number().describe('The level when the count was made'),
  variance: z.number(),
  approved: z.boolean(),
  state: z.enum(['pending', 'approved', 'replaced', 'recount']),
  movedSince: z.number().describe('The net of the movements that happened after the count'),
  currentQty: z.number(),
  countedAt: z.string(),
  countedByName: z.string(),
});
export type CountEntry = z.infer<typeof countEntrySchema>;
