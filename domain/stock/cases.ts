import * as z from 'zod';
import { idField, noteField } from '../fields';

export const settleActionSchema = z.enum(['record', 'count', 'dismiss']);
export type SettleAction = z.infer<typeof settleActionSchema>;

export const SETTLEMENT_WORDS: Record<SettleAction, string> = {
  record: 'Recorded by a supervisor',
  count: 'A count was raised',
  dismiss: 'Dismissed by a supervisor',
};

export const settlementInputSchema = z
  .object({ action: settleActionSchema, note: noteField.optional() })
  .refine(({ action, note }) => action !== 'dismiss' || note, { path: ['note'], error: 'Say why it is dismissed' });

/** A refused change or a shortfall: the shelf and the record may disagree until a supervisor settles it. */
export const caseSchema = z.object({
  id: z.string().describe("The change's id"),
  siteId: idField,
  kind: z.enum(['refusal', 'shortfall']),
  code: z.string().nullable(),
  what: z.string(),
  why: z.string(),
  workerId: idField,
  workerName: z.string(),
  taskId: idField.nullable(),
  at: z.string(),
  actions: z.array(settleActionSchema).describe('The ways in which it can be settled'),
  settlement: z.object({ action: settleActionSchema, note: z.string().nullable(), at: z.string() }).nullable(),
});
export type Case = z.infer<typeof caseSchema>;
